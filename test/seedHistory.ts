import { completeSession, startRuntime } from './startRuntime';
import { createTestServices, START_TIME } from './testServices';

/**
 * Returns services whose storage holds one finished session per entry of `answersByDate`
 * (YYYY-MM-DD → question ID → whether it was answered correctly).
 */
export async function createServicesWithHistory(answersByDate, serviceOptions = {}) {
  const services = await createTestServices(serviceOptions);
  const runtime = await startRuntime(services);
  for (const [date, answers] of Object.entries(answersByDate)) {
    jest.setSystemTime(new Date(`${date}T09:00`));
    await completeSession(runtime, answers);
  }
  jest.setSystemTime(START_TIME);
  return services;
}
