/** require() defers each file's evaluation, and keeps tsc from inferring a type for every record. */
const FILE_READERS: Record<string, () => unknown> = {
  meta: () => require('../../assets/content/meta.json'),
  'search-variants': () => require('../../assets/content/search-variants.json'),
  subjects: () => require('../../assets/content/subjects.json'),
  'ko/subjects': () => require('../../assets/content/ko/subjects.json'),
  'oral-anatomy/topics': () => require('../../assets/content/oral-anatomy/topics.json'),
  'oral-anatomy/concepts': () => require('../../assets/content/oral-anatomy/concepts.json'),
  'oral-anatomy/questions': () => require('../../assets/content/oral-anatomy/questions.json'),
  'oral-anatomy/figures': () => require('../../assets/content/oral-anatomy/figures.json'),
  'oral-anatomy/ko/topics': () => require('../../assets/content/oral-anatomy/ko/topics.json'),
  'oral-anatomy/ko/concepts': () => require('../../assets/content/oral-anatomy/ko/concepts.json'),
  'oral-anatomy/ko/questions': () => require('../../assets/content/oral-anatomy/ko/questions.json'),
  'oral-anatomy/ko/figures': () => require('../../assets/content/oral-anatomy/ko/figures.json'),
  'tooth-morphology/topics': () => require('../../assets/content/tooth-morphology/topics.json'),
  'tooth-morphology/concepts': () => require('../../assets/content/tooth-morphology/concepts.json'),
  'tooth-morphology/questions': () =>
    require('../../assets/content/tooth-morphology/questions.json'),
  'tooth-morphology/figures': () => require('../../assets/content/tooth-morphology/figures.json'),
  'tooth-morphology/ko/topics': () =>
    require('../../assets/content/tooth-morphology/ko/topics.json'),
  'tooth-morphology/ko/concepts': () =>
    require('../../assets/content/tooth-morphology/ko/concepts.json'),
  'tooth-morphology/ko/questions': () =>
    require('../../assets/content/tooth-morphology/ko/questions.json'),
  'tooth-morphology/ko/figures': () =>
    require('../../assets/content/tooth-morphology/ko/figures.json'),
  'tooth-morphology/atlas': () => require('../../assets/content/tooth-morphology/atlas.json'),
  'tooth-morphology/ko/atlas': () => require('../../assets/content/tooth-morphology/ko/atlas.json'),
  'oral-health/topics': () => require('../../assets/content/oral-health/topics.json'),
  'oral-health/concepts': () => require('../../assets/content/oral-health/concepts.json'),
  'oral-health/questions': () => require('../../assets/content/oral-health/questions.json'),
  'oral-health/figures': () => require('../../assets/content/oral-health/figures.json'),
  'oral-health/ko/topics': () => require('../../assets/content/oral-health/ko/topics.json'),
  'oral-health/ko/concepts': () => require('../../assets/content/oral-health/ko/concepts.json'),
  'oral-health/ko/questions': () => require('../../assets/content/oral-health/ko/questions.json'),
  'oral-health/ko/figures': () => require('../../assets/content/oral-health/ko/figures.json'),
  'dental-materials/topics': () => require('../../assets/content/dental-materials/topics.json'),
  'dental-materials/concepts': () => require('../../assets/content/dental-materials/concepts.json'),
  'dental-materials/questions': () =>
    require('../../assets/content/dental-materials/questions.json'),
  'dental-materials/figures': () => require('../../assets/content/dental-materials/figures.json'),
  'dental-materials/ko/topics': () =>
    require('../../assets/content/dental-materials/ko/topics.json'),
  'dental-materials/ko/concepts': () =>
    require('../../assets/content/dental-materials/ko/concepts.json'),
  'dental-materials/ko/questions': () =>
    require('../../assets/content/dental-materials/ko/questions.json'),
  'dental-materials/ko/figures': () =>
    require('../../assets/content/dental-materials/ko/figures.json'),
  'medical-law/topics': () => require('../../assets/content/medical-law/topics.json'),
  'medical-law/concepts': () => require('../../assets/content/medical-law/concepts.json'),
  'medical-law/questions': () => require('../../assets/content/medical-law/questions.json'),
  'medical-law/figures': () => require('../../assets/content/medical-law/figures.json'),
  'medical-law/ko/topics': () => require('../../assets/content/medical-law/ko/topics.json'),
  'medical-law/ko/concepts': () => require('../../assets/content/medical-law/ko/concepts.json'),
  'medical-law/ko/questions': () => require('../../assets/content/medical-law/ko/questions.json'),
  'medical-law/ko/figures': () => require('../../assets/content/medical-law/ko/figures.json'),
  'crown-bridge/topics': () => require('../../assets/content/crown-bridge/topics.json'),
  'crown-bridge/concepts': () => require('../../assets/content/crown-bridge/concepts.json'),
  'crown-bridge/questions': () => require('../../assets/content/crown-bridge/questions.json'),
  'crown-bridge/figures': () => require('../../assets/content/crown-bridge/figures.json'),
  'crown-bridge/ko/topics': () => require('../../assets/content/crown-bridge/ko/topics.json'),
  'crown-bridge/ko/concepts': () => require('../../assets/content/crown-bridge/ko/concepts.json'),
  'crown-bridge/ko/questions': () => require('../../assets/content/crown-bridge/ko/questions.json'),
  'crown-bridge/ko/figures': () => require('../../assets/content/crown-bridge/ko/figures.json'),
  'dental-ceramics/topics': () => require('../../assets/content/dental-ceramics/topics.json'),
  'dental-ceramics/concepts': () => require('../../assets/content/dental-ceramics/concepts.json'),
  'dental-ceramics/questions': () => require('../../assets/content/dental-ceramics/questions.json'),
  'dental-ceramics/figures': () => require('../../assets/content/dental-ceramics/figures.json'),
  'dental-ceramics/ko/topics': () => require('../../assets/content/dental-ceramics/ko/topics.json'),
  'dental-ceramics/ko/concepts': () =>
    require('../../assets/content/dental-ceramics/ko/concepts.json'),
  'dental-ceramics/ko/questions': () =>
    require('../../assets/content/dental-ceramics/ko/questions.json'),
  'dental-ceramics/ko/figures': () =>
    require('../../assets/content/dental-ceramics/ko/figures.json'),
  'complete-dentures/topics': () => require('../../assets/content/complete-dentures/topics.json'),
  'complete-dentures/concepts': () =>
    require('../../assets/content/complete-dentures/concepts.json'),
  'complete-dentures/questions': () =>
    require('../../assets/content/complete-dentures/questions.json'),
  'complete-dentures/figures': () => require('../../assets/content/complete-dentures/figures.json'),
  'complete-dentures/ko/topics': () =>
    require('../../assets/content/complete-dentures/ko/topics.json'),
  'complete-dentures/ko/concepts': () =>
    require('../../assets/content/complete-dentures/ko/concepts.json'),
  'complete-dentures/ko/questions': () =>
    require('../../assets/content/complete-dentures/ko/questions.json'),
  'complete-dentures/ko/figures': () =>
    require('../../assets/content/complete-dentures/ko/figures.json'),
  'partial-dentures/topics': () => require('../../assets/content/partial-dentures/topics.json'),
  'partial-dentures/concepts': () => require('../../assets/content/partial-dentures/concepts.json'),
  'partial-dentures/questions': () =>
    require('../../assets/content/partial-dentures/questions.json'),
  'partial-dentures/figures': () => require('../../assets/content/partial-dentures/figures.json'),
  'partial-dentures/ko/topics': () =>
    require('../../assets/content/partial-dentures/ko/topics.json'),
  'partial-dentures/ko/concepts': () =>
    require('../../assets/content/partial-dentures/ko/concepts.json'),
  'partial-dentures/ko/questions': () =>
    require('../../assets/content/partial-dentures/ko/questions.json'),
  'partial-dentures/ko/figures': () =>
    require('../../assets/content/partial-dentures/ko/figures.json'),
  'orthodontic-appliances/topics': () =>
    require('../../assets/content/orthodontic-appliances/topics.json'),
  'orthodontic-appliances/concepts': () =>
    require('../../assets/content/orthodontic-appliances/concepts.json'),
  'orthodontic-appliances/questions': () =>
    require('../../assets/content/orthodontic-appliances/questions.json'),
  'orthodontic-appliances/figures': () =>
    require('../../assets/content/orthodontic-appliances/figures.json'),
  'orthodontic-appliances/ko/topics': () =>
    require('../../assets/content/orthodontic-appliances/ko/topics.json'),
  'orthodontic-appliances/ko/concepts': () =>
    require('../../assets/content/orthodontic-appliances/ko/concepts.json'),
  'orthodontic-appliances/ko/questions': () =>
    require('../../assets/content/orthodontic-appliances/ko/questions.json'),
  'orthodontic-appliances/ko/figures': () =>
    require('../../assets/content/orthodontic-appliances/ko/figures.json'),
};

/** `path` is relative to assets/content, without the extension. */
export function readBundledContentFile(path: string): unknown {
  return FILE_READERS[path]?.();
}
