import * as v from 'valibot';
import { LIMITS } from '../../constants/limits';
import type { Material } from '../../types/timeEntry';
import { normalizeName } from '../../utils/text';
import { createCheck, createLineSchema, createRequiredLineSchema } from '../validation/schemas';

/** `1,250` is 1.25 in German and 1250 in English. */
const AMBIGUOUS_QUANTITY_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const QUANTITY_PATTERN = /^(\d+|\d*[.,]\d+)$/;

function roundQuantity(quantity: number): number {
  return Math.round(quantity * 1000) / 1000;
}

function parseQuantity(text: string): number {
  return QUANTITY_PATTERN.test(text) ? Number(text.replace(',', '.')) : NaN;
}

/** Returns text that `materialFormSchema` reads as `quantity`. */
export function toQuantityText(quantity: number, decimalSeparator: string): string {
  const text = String(quantity).replace('.', decimalSeparator);
  return AMBIGUOUS_QUANTITY_PATTERN.test(text) ? `${text}0` : text;
}

const quantitySchema = v.pipe(
  v.number('quantityInvalid'),
  createCheck(
    quantity =>
      quantity > 0 && quantity <= LIMITS.maxQuantity && roundQuantity(quantity) === quantity,
    'quantityInvalid',
  ),
);

const unitSchema = createLineSchema(LIMITS.maxUnitLength, 'unitTooLong');

export const materialSchema = v.object({
  name: createRequiredLineSchema(
    LIMITS.maxMaterialNameLength,
    'materialNameRequired',
    'materialNameTooLong',
  ),
  quantity: quantitySchema,
  unit: v.nullish(unitSchema, ''),
});

/** A material with its quantity as typed. */
export const materialFormSchema = v.object({
  name: materialSchema.entries.name,
  unit: unitSchema,
  quantity: v.pipe(
    v.string(),
    v.trim(),
    createCheck(text => !AMBIGUOUS_QUANTITY_PATTERN.test(text), 'quantityAmbiguous'),
    v.transform(parseQuantity),
    quantitySchema,
  ),
});

export const materialListSchema = v.pipe(
  v.array(materialSchema),
  v.maxLength(LIMITS.maxMaterialCount, 'tooManyMaterials'),
);

function sumByKey(materials: readonly Material[], getKey: (material: Material) => string) {
  const sums = new Map<string, Material>();
  materials.forEach(material => {
    const key = getKey(material);
    const sum = sums.get(key);
    if (sum) {
      sum.quantity = roundQuantity(sum.quantity + material.quantity);
    } else {
      sums.set(key, { ...material });
    }
  });
  return [...sums.values()];
}

/** Sums by name and unit, ignoring case. Keeps the first spelling, and omits sums of zero. */
export function sumMaterials(materials: readonly Material[]): Material[] {
  // Equal spellings are summed first, so that each is normalised once.
  const spellings = sumByKey(materials, ({ name, unit }) => `${name}\n${unit}`);
  return sumByKey(
    spellings,
    ({ name, unit }) => `${normalizeName(name)}\n${normalizeName(unit)}`,
  ).filter(({ quantity }) => quantity !== 0);
}

export function subtractMaterials(
  minuend: readonly Material[],
  subtrahend: readonly Material[],
): Material[] {
  const negated = subtrahend.map(material => ({ ...material, quantity: -material.quantity }));
  return sumMaterials([...minuend, ...negated]);
}
