import { planAddSignature, planRemoveSignature } from '../../domain/signatures/saveSignature';
import { createWriteThunk } from '../writePath';

export const addSignature = createWriteThunk(planAddSignature);
export const removeSignature = createWriteThunk(planRemoveSignature);
