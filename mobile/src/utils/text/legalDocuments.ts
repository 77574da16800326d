import type { RouteParameters } from '~/navigation/types';

type LegalDocumentId = RouteParameters['LegalDocument']['documentId'];

interface LegalDocument {
  title: string;
  summary: string;
  sections: { heading: string; text: string }[];
}

const TERMS_DOCUMENT: LegalDocument = {
  title: 'Terms of use',
  summary: 'By using SideOn you agree to these terms.',
  sections: [
    {
      heading: 'What SideOn does',
      text: 'SideOn estimates where your joints are in a video and describes your stroke. One camera cannot see everything, so a report can miss something or be wrong. The app is provided as it is, for your personal use.',
    },
    {
      heading: 'Your health',
      text: 'Reports and drills are general practice suggestions, not medical advice. Move only as far as is comfortable, and stop if anything hurts. Ask a health professional if you are unsure whether a drill is right for you.',
    },
    {
      heading: 'Membership',
      text: 'The Library and your existing reports are free. New analyses need a yearly membership, which the App Store or Google Play bills at the price shown before you buy. It renews each year unless you cancel at least 24 hours before the period ends.',
    },
    {
      heading: 'Free trial',
      text: 'If your store account is eligible, the membership starts with a free trial. It becomes a paid membership unless you cancel at least 24 hours before the trial ends.',
    },
    {
      heading: 'Cancelling and refunds',
      text: 'Cancel in the store, which you can open from Settings with Manage subscription. Clearing your data or deleting the app does not cancel a membership. The store handles refunds under its own rules.',
    },
    {
      heading: 'Your videos',
      text: 'Your videos stay yours. Film other people only with their permission. SideOn keeps no copy away from your phone, so a deleted shot cannot be recovered.',
    },
    {
      heading: 'Your rights',
      text: "The store's own terms for apps also apply. Nothing here takes away rights that the law gives you as a consumer. For questions, use the support link on SideOn's store page.",
    },
  ],
};

const PRIVACY_DOCUMENT: LegalDocument = {
  title: 'Privacy notice',
  summary: 'Your video never leaves your phone. There is no account, advertising or tracking.',
  sections: [
    {
      heading: 'Kept on your phone',
      text: 'Your videos, their thumbnails, the joint positions found in them, your reports, your settings and your membership status. Videos and reports are left out of iCloud and Android backups.',
    },
    {
      heading: 'Sent to write a report',
      text: "The shot, camera angle, paddle hand, one hand or two, the length of the clip, measurements of your stroke such as knee bend, and which of them the camera hid. They go to SideOn's server, where a language model words the report. No picture, sound, name or device identifier is sent.",
    },
    {
      heading: 'On the server',
      text: "The server does not store the measurements or the report. It sees your connection's IP address, and holds it in memory for a few minutes at most to limit repeated requests.",
    },
    {
      heading: 'Camera and photos',
      text: 'The camera is used only on the filming screen, and records no sound. When you import, SideOn copies only the video you choose, including any sound or location saved in that file, and the copy stays on your phone.',
    },
    {
      heading: 'Payments',
      text: 'The App Store or Google Play handles payment. SideOn learns whether your membership is active, and never sees your payment details.',
    },
    {
      heading: 'Deleting your data',
      text: 'Deleting a shot removes its video, joint positions and report. Clear all data, in Settings, removes every shot. Originals in your photo library are not touched.',
    },
  ],
};

export const LEGAL_DOCUMENTS: Record<LegalDocumentId, LegalDocument> = {
  terms: TERMS_DOCUMENT,
  privacy: PRIVACY_DOCUMENT,
};
