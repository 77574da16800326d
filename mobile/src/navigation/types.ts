import type { StackScreenProps } from '@react-navigation/stack';
import type { ShotTypeId } from '@sideon/core/catalog/types';
import type { StrokeSetup } from '@sideon/core/stroke/types';

import type { LicenseNotice } from '../../licenses/types';

export type RouteParameters = {
  Onboarding: undefined;
  Home: undefined;
  FaultList: { shotTypeId: ShotTypeId };
  FaultDetail: { faultId: string };
  ShotPicker: { setup: StrokeSetup } | undefined;
  Capture: { setup: StrokeSetup };
  Trim: { analysisId: string };
  Paywall: undefined;
  Processing: { analysisId: string };
  AnalysisDetail: { analysisId: string };
  Correction: { analysisId: string };
  Comparison: { analysisId: string };
  Settings: undefined;
  About: undefined;
  LegalDocument: { documentId: 'terms' | 'privacy' };
  LicenseList: undefined;
  LicenseText: { notice: LicenseNotice };
};

export type ScreenProps<Route extends keyof RouteParameters> = StackScreenProps<
  RouteParameters,
  Route
>;
