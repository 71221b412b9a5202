import { planAcknowledgeDamage } from '../../domain/profile/damageNotice';
import { planCreateProfile, planUpdateSettings } from '../../domain/profile/saveProfile';
import { createWriteThunk } from '../writePath';

export const createProfile = createWriteThunk(planCreateProfile);
export const updateSettings = createWriteThunk(planUpdateSettings);
export const acknowledgeDamage = createWriteThunk(planAcknowledgeDamage);
