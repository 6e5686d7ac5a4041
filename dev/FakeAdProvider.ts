import type { AdProvider, Banner } from '../src/types/advertising';

const PLACEHOLDER_BANNER: Banner = {
  text: {
    en: { headline: 'Banner placeholder', body: 'Shown in the preview and in tests' },
    ja: { headline: 'バナーの見本', body: 'プレビューとテストで表示されます' },
  },
  artwork: {
    backgroundColor: '#56607C',
    paths: [{ data: 'M12 15h24v18h-24zM12 30l7-7 6 6 4-4 7 7', stroke: '#E9EDF8' }],
  },
};

export class FakeAdProvider implements AdProvider {
  constructor(private readonly isOnline: boolean) {}

  async loadBanner(): Promise<Banner | null> {
    return this.isOnline ? PLACEHOLDER_BANNER : null;
  }
}
