import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountRoutes } from './account';
import type { AdminRoutes } from './admin';
import type { AssessmentRoutes } from './assessments';
import type { CatalogueRoutes } from './catalogue';
import type { ClientRoutes } from './clients';
import type { DealerRoutes } from './dealers';
import type { LearningRoutes } from './learning';
import type { ReportRoutes } from './reports';
import type { SyncRoutes } from './sync';

export type SignedOutRoutes = Record<
  'Welcome' | 'SignIn' | 'SignUp' | 'CodeSignIn' | 'ForgotPassword',
  undefined
>;

/** Params travel in the web address, so they are strings and never hold a name or anything clinical. */
export type Routes = SignedOutRoutes &
  ClientRoutes &
  AssessmentRoutes &
  SyncRoutes &
  CatalogueRoutes &
  DealerRoutes &
  ReportRoutes &
  LearningRoutes &
  AccountRoutes &
  AdminRoutes;

export type RouteName = keyof Routes;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<Routes, Name>;

export const useAppNavigation = (): NativeStackNavigationProp<Routes> => useNavigation();
