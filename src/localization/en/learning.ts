export const figure = {
  open: 'Enlarge figure: %{description}',
  viewer: 'Figure',
  close: 'Close figure',
  unavailable: 'Image not available',
};

export const recall = {
  reveal: '%{cue}: hidden. Show it',
};
