import { screen } from '@testing-library/react-native';
import { openTab, pressControl, renderApp, typeText } from './renderApp';
import { buildCard } from './testContent';

export const TABLE = {
  caption: 'Expansion by type',
  headers: ['Type', 'Limit'],
  rows: [
    ['III', '0.20%'],
    ['V', '0.30%'],
  ],
};

const LAW_FIELDS = { subjectId: 'medical-law', topicId: 'Licences' };

export const CARDS = [
  buildCard({ tables: [TABLE] }),
  buildCard({ id: 'c-dm-0002', title: 'Setting time', example: 'Test it with a Vicat needle.' }),
  buildCard({ id: 'c-dm-0003', topicId: 'Waxes', title: 'Wax flow' }),
  buildCard({ id: 'c-dm-0004', topicId: 'Waxes', title: 'Needle penetration' }),
  buildCard({
    ...LAW_FIELDS,
    id: 'c-ml-0001',
    title: 'Needle disposal',
    needsCheck: true,
    checkNote: 'Amended in 2025.',
    legalBasis: 'Act, Article 2',
  }),
  buildCard({ ...LAW_FIELDS, id: 'c-ml-0002', title: 'Renewal', legalBasis: 'Act, Article 11' }),
];

export async function openConceptsHome({ cards = CARDS, ...options } = {}) {
  const services = await renderApp({ ...options, content: { cards } });
  await openTab('Concepts');
  return services;
}

export async function openConceptList({ subjectName = 'Dental Materials', ...options } = {}) {
  const services = await openConceptsHome(options);
  await pressControl(new RegExp(`^${subjectName}`));
  return services;
}

export async function openConcept(title, options = {}) {
  const services = await openConceptList(options);
  const name = new RegExp(`^${title},`);
  if (!screen.queryByRole('button', { name })) {
    const { topicId } = (options.cards ?? CARDS).find((card) => card.title === title);
    await pressControl(new RegExp(`^${topicId},`));
  }
  await pressControl(name);
  return services;
}

export function searchConcepts(query) {
  return typeText(/^Search /, query);
}

export function listRowTitles() {
  return screen.queryAllByTestId(/concept-row$/).map((row) => {
    const label = row.props['aria-label'] ?? row.props.accessibilityLabel;
    return label.split(',')[0];
  });
}

export function getHeading(name) {
  return screen.getByRole('heading', { name });
}
