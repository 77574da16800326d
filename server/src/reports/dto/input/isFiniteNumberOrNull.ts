import { ValidateBy } from 'class-validator';

/** Unlike IsOptional with IsNumber, it rejects a missing field. */
export function IsFiniteNumberOrNull(): PropertyDecorator {
  return ValidateBy({
    name: 'isFiniteNumberOrNull',
    validator: {
      validate: (value: unknown) => value === null || Number.isFinite(value),
      defaultMessage: () => '$property must be a finite number or null',
    },
  });
}
