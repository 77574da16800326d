import { buildReportRequest } from './buildReportRequest';
import { evaluateFault } from './detectFaults';
import type { MeasuredStroke } from './types';
import { getVisibleJointSummary } from './visibility';
import { getFault } from '../catalog/catalog';
import type { Fault } from '../catalog/types';

/**
 * Returns the previous report's first issue if it is clearly absent from the current stroke. A
 * fault that is hidden, borderline or merely outranked by other issues is not resolved.
 */
export function findResolvedFault(
  previousFaultIds: readonly string[],
  current: MeasuredStroke
): Fault | null {
  if (previousFaultIds.length === 0) {
    return null;
  }

  const fault = getFault(previousFaultIds[0]);
  const request = buildReportRequest(current.request, current.stroke);
  const isResolved =
    fault.shotTypeId === request.shotTypeId &&
    evaluateFault(fault.id, request.angle, getVisibleJointSummary(request)) === 'absent';
  return isResolved ? fault : null;
}
