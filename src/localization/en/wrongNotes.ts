export const wrongNotes = {
  remaining: {
    zero: 'Everything is resolved',
    one: '1 left to resolve',
    other: '%{formattedCount} left to resolve',
  },
  filterLabel: 'Show folders',
  filters: { all: 'All', unresolved: 'Unresolved', resolved: 'Resolved' },
  emptyTitle: 'No wrong answers yet – start practising',
  emptyMessage: 'Questions you miss are filed here by date.',
  noMatch: {
    unresolved: {
      title: 'Nothing left to resolve',
      message: 'Every folder is cleared. Practise more to find new weak points.',
    },
    resolved: {
      title: 'No resolved folders yet',
      message: 'A folder appears here once all of its questions are resolved.',
    },
  },
  selectFolder: 'Choose a folder to see its questions',
  unresolvedCount: '%{formattedCount} unresolved',
  allResolved: 'All resolved',
  toggleLabel: 'Resolved: %{stem}',
  wrongCount: { one: 'Missed once', other: 'Missed %{formattedCount} times' },
  resolveFolder: 'Re-solve folder',
  resolveAll: 'Re-solve all unresolved',
  subjects: {
    zero: '%{names}',
    one: '%{names} and 1 more',
    other: '%{names} and %{formattedCount} more',
  },
  mostMissed: {
    title: 'Most missed',
    subtitle: 'Questions you missed more than once',
    caption: 'Missed %{missCount} of %{attemptCount} times',
    resolve: { one: 'Re-solve this question', other: 'Re-solve these %{formattedCount}' },
    emptyTitle: 'No repeat misses',
    emptyMessage: 'A question appears here once you have missed it twice.',
  },
  deleteFolder: 'Delete folder',
  deleteFolderTitle: 'Delete this folder?',
  deleteFolderMessage:
    'This removes %{questions} filed on %{date}. Your statistics stay as they are.',
  deleteItem: 'Delete from folder',
  deleteItemTitle: 'Delete this question?',
  deleteItemMessage: 'It is removed from this folder only. Your statistics stay as they are.',
};
