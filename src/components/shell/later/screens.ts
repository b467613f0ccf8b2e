// Every screen but Onboarding and Home. A browser fetches them as one file: with one for each
// route, Expo would put all that they share back into the first download.
export { PaywallScreen } from '@/components/billing/PaywallScreen';
export { CoachScreen } from '@/components/coach/CoachScreen';
export { ExampleCardScreen } from '@/components/guidance/ExampleCardScreen';
export { BrowseScreen } from '@/components/guidance/browse/BrowseScreen';
export { ColorPanelScreen } from '@/components/guidance/colors/ColorPanelScreen';
export { HairProfileScreen } from '@/components/guidance/profile/HairProfileScreen';
export { StyleScreen } from '@/components/guidance/styles/StyleScreen';
export { HistoryScreen } from '@/components/history/HistoryScreen';
export { PrivacyScreen } from '@/components/legal/PrivacyScreen';
export { TermsScreen } from '@/components/legal/TermsScreen';
export { CardEditorScreen } from '@/components/notebook/card/CardEditorScreen';
export { OwnCardScreen } from '@/components/notebook/card/OwnCardScreen';
export { StyleCardScreen } from '@/components/notebook/card/StyleCardScreen';
export { TimelineScreen } from '@/components/notebook/visits/TimelineScreen';
export { VisitFormScreen } from '@/components/notebook/visits/VisitFormScreen';
export { VisitScreen } from '@/components/notebook/visits/VisitScreen';
export { DamagedScreen } from '@/components/recovery/DamagedScreen';
export { ResultScreen } from '@/components/result/ResultScreen';
export { GuidedRunScreen } from '@/components/routine/GuidedRunScreen';
export { RoutineScreen } from '@/components/routine/RoutineScreen';
export { StepEditorScreen } from '@/components/routine/StepEditorScreen';
export { ScanScreen } from '@/components/scan/ScanScreen';
export { AboutScreen } from '@/components/settings/AboutScreen';
export { SettingsScreen } from '@/components/settings/SettingsScreen';
export { ExportScreen } from '@/components/transfer/ExportScreen';
export { ImportScreen } from '@/components/transfer/ImportScreen';
