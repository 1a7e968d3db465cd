import type { Dependencies } from '@/services/dependencies';
import { insertDemoData } from './demoData';
import { insertLongestValues } from './longestValues';

export type DatasetName = 'demo' | 'longest' | 'empty';

export async function insertDataset(dependencies: Dependencies, datasetName: DatasetName): Promise<void> {
  if (datasetName === 'demo') await insertDemoData(dependencies);
  if (datasetName === 'longest') await insertLongestValues(dependencies);
}
