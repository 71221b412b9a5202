import type { PlanContext } from '../../domain/plan';
import {
  planImport,
  type ImportReport,
  type ImportSource,
} from '../../domain/transfer/importFiles';
import { planMarkSent } from '../../domain/transfer/markSent';
import { findStorageError } from '../../repository/encodeRecords';
import type { Result } from '../../types/result';
import { succeed } from '../../utils/result';
import type { AppThunk } from '../storeTypes';
import { createPlanContext, createWriteThunk } from '../writePath';

function planStorableImport(context: PlanContext, sources: readonly ImportSource[]) {
  return planImport(context, sources, findStorageError);
}

/** Reports what `importSources` would do, and changes nothing. */
export function previewImport(sources: readonly ImportSource[]): AppThunk<Result<ImportReport>> {
  return (_dispatch, getState, { services }) => {
    const plan = planStorableImport(createPlanContext(getState(), services), sources);
    return plan.ok ? succeed(plan.value.value) : plan;
  };
}

export const importSources = createWriteThunk(planStorableImport);
export const markSent = createWriteThunk(planMarkSent);
