import { planAddEntry, planDeleteEntry, planUpdateEntry } from '../../domain/entries/saveEntry';
import { createWriteThunk } from '../writePath';

export const addEntry = createWriteThunk(planAddEntry);
export const updateEntry = createWriteThunk(planUpdateEntry);
export const deleteEntry = createWriteThunk(planDeleteEntry);
