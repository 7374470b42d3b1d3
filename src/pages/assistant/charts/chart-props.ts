import type { AssistantChart } from '@/shared/api';
import type { ContentLayout } from '../use-content-layout';

export type ChartProps = { chart: AssistantChart; layout: ContentLayout };
