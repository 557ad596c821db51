import type { Point } from '@/components/ui/PointList';

export interface LegalPage {
  title: string;
  summary: string;
  points: Point[];
}

export const DISCLAIMER_PAGE: LegalPage = {
  title: 'Disclaimer',
  summary: 'Dreamwick is a wellness tool.',
  points: [
    {
      icon: 'leaf-outline',
      title: 'Wellness, not medicine',
      text: 'Dreamwick is not a medical device. It doesn’t diagnose or treat anything.',
    },
    {
      icon: 'pulse-outline',
      title: 'Estimates vary by person',
      text: 'Sleep stages are estimated, and can be wrong. No app can promise a lucid dream.',
    },
    {
      icon: 'bed-outline',
      title: 'Sleep comes first',
      text: 'Cues can wake you, so take a break if you feel tired. With a sleep or mental health condition, ask a doctor first.',
    },
  ],
};

export const PRIVACY_PAGE: LegalPage = {
  title: 'Privacy',
  summary: 'Your dreams stay on this phone.',
  points: [
    {
      icon: 'cloud-offline-outline',
      title: 'No account, no cloud',
      text: 'Dreamwick makes no network calls. It has no analytics, no ads and no export.',
    },
    {
      icon: 'watch-outline',
      title: 'Readings stay on the watch',
      text: 'The phone receives only a summary of each half minute, the cues and your nightly baselines.',
    },
    {
      icon: 'phone-portrait-outline',
      title: 'This is the only copy',
      text: 'Dreamwick’s data is left out of cloud backups. If you lose this phone or delete the app, you lose the journal.',
    },
    {
      icon: 'mic-outline',
      title: 'Dictation is your keyboard’s',
      text: 'Dreamwick never uses the microphone. Dictation follows your keyboard’s own settings, and may send speech to its maker.',
    },
    {
      icon: 'heart-outline',
      title: 'What Apple Health keeps',
      text: 'The watch runs the night as a workout, which Dreamwick then discards. The watch itself still saves heart rate and energy to Health. That may move your Activity rings, and follows your Health sync settings.',
    },
    {
      icon: 'trash-outline',
      title: 'Deleting',
      text: '“Delete all data” in Settings clears this phone, and clears the watch as soon as it’s in reach. It doesn’t change Apple Health.',
    },
  ],
};

export const CREDITS_PAGE: LegalPage = {
  title: 'Credits',
  summary: 'Built on open research and open source.',
  points: [
    {
      icon: 'analytics-outline',
      title: 'Sleep recordings',
      // The zero-width spaces let each DOI wrap at its slashes.
      text: 'Dream sensing was trained on “Motion and heart rate from a wrist-worn wearable and labeled sleep from polysomnography” (Walch, PhysioNet, 2019, doi:10.13026/\u200Bhmhs-py35), used under the ODC-By 1.0 licence. The study’s staff scored the sleep stages. See Walch, Huang, Forger and Goldstein, SLEEP 42(12), 2019, doi:10.1093/\u200Bsleep/\u200Bzsz180.',
    },
    {
      icon: 'school-outline',
      title: 'Method',
      text: 'Rehearsing with the night’s own cue just before sleep follows Carr et al. (2020) and Konkoly et al. (2024).',
    },
    {
      icon: 'text-outline',
      title: 'Type and icons',
      text: 'Inter, under the SIL Open Font License 1.1. Ionicons, under the MIT licence.',
    },
    {
      icon: 'code-slash-outline',
      title: 'Software',
      text: 'React Native, Expo, React Navigation, React Native Chart Kit and QuickJS-ng, under the MIT licence.',
    },
  ],
};
