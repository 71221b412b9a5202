import { createSelector } from '@reduxjs/toolkit';
import {
  listCustomerSuggestions,
  listEmployeeSuggestions,
  listMaterialSuggestions,
} from '../../domain/suggestions/suggestions';
import { selectOrders } from '../selectors';

export const selectCustomerSuggestions = createSelector([selectOrders], listCustomerSuggestions);
export const selectEmployeeSuggestions = createSelector([selectOrders], listEmployeeSuggestions);
export const selectMaterialSuggestions = createSelector([selectOrders], listMaterialSuggestions);
