export const figure = {
  open: '그림 크게 보기: %{description}',
  viewer: '그림',
  close: '그림 닫기',
  unavailable: '그림을 표시할 수 없어요',
};

export const recall = {
  reveal: '%{cue}: 가려져 있어요. 정답 보기',
};
