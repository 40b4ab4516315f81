import type { ContentFiles } from './loadContent';

/** require() defers each file's evaluation, and keeps tsc from inferring a type for every record. */
export function readBundledContentFiles(): ContentFiles {
  return {
    meta: require('../../assets/content/meta.json'),
    subjects: require('../../assets/content/subjects.json'),
    subjectFiles: {
      'oral-anatomy': {
        concepts: require('../../assets/content/oral-anatomy/concepts.json'),
        questions: require('../../assets/content/oral-anatomy/questions.json'),
      },
      'tooth-morphology': {
        concepts: require('../../assets/content/tooth-morphology/concepts.json'),
        questions: require('../../assets/content/tooth-morphology/questions.json'),
      },
      'oral-health': {
        concepts: require('../../assets/content/oral-health/concepts.json'),
        questions: require('../../assets/content/oral-health/questions.json'),
      },
      'dental-materials': {
        concepts: require('../../assets/content/dental-materials/concepts.json'),
        questions: require('../../assets/content/dental-materials/questions.json'),
      },
      'medical-law': {
        concepts: require('../../assets/content/medical-law/concepts.json'),
        questions: require('../../assets/content/medical-law/questions.json'),
      },
      'crown-bridge': {
        concepts: require('../../assets/content/crown-bridge/concepts.json'),
        questions: require('../../assets/content/crown-bridge/questions.json'),
      },
      'dental-ceramics': {
        concepts: require('../../assets/content/dental-ceramics/concepts.json'),
        questions: require('../../assets/content/dental-ceramics/questions.json'),
      },
      'complete-dentures': {
        concepts: require('../../assets/content/complete-dentures/concepts.json'),
        questions: require('../../assets/content/complete-dentures/questions.json'),
      },
      'partial-dentures': {
        concepts: require('../../assets/content/partial-dentures/concepts.json'),
        questions: require('../../assets/content/partial-dentures/questions.json'),
      },
      'orthodontic-appliances': {
        concepts: require('../../assets/content/orthodontic-appliances/concepts.json'),
        questions: require('../../assets/content/orthodontic-appliances/questions.json'),
      },
    },
  };
}
