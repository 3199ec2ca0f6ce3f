import { INDEPENDENCE_NOTICE } from './notices';

export interface LegalText {
  title: string;
  summary: string;
  updatedOn: string;
  sections: { title: string; paragraphs: string[] }[];
}

export const TERMS_OF_USE: LegalText = {
  title: 'Terms of use',
  summary:
    'Woolwren is another way to use your Ravelry account. By signing in, you accept these terms and the privacy statement.',
  updatedOn: 'January 10, 2027',
  sections: [
    {
      title: 'Woolwren and Ravelry',
      paragraphs: [
        `${INDEPENDENCE_NOTICE} Ravelry’s own terms and community guidelines apply to everything you do here.`,
        'Replies, projects and photos that you send are published on Ravelry under your name.',
      ],
    },
    {
      title: 'No abuse',
      paragraphs: [
        'There is no tolerance for objectionable content or abusive behavior. Don’t post spam, harassment, threats, hate speech, sexually explicit or violent material, or anything illegal.',
        'Don’t share patterns or photos that aren’t yours to share. A downloaded pattern is for your own use, on its designer’s terms.',
      ],
    },
    {
      title: 'Reporting and blocking',
      paragraphs: [
        'Open the menu on a post to report it or to block its author. Blocking collapses that member’s posts on your phone at once.',
        'Reports go to Woolwren’s team. Posts live on Ravelry, and only its moderators can remove a post or a member, so every report also links you to the post there.',
      ],
    },
    {
      title: 'Your content',
      paragraphs: [
        'What you write and photograph stays yours. You allow us to process it only to do what you asked: send it to Ravelry and show it in the app.',
      ],
    },
    {
      title: 'Ad-free subscription',
      paragraphs: [
        'Where it’s offered, your app store sells the subscription. It renews each year, and a free trial becomes a paid year, unless you cancel it in the store first.',
      ],
    },
    {
      title: 'No guarantees',
      paragraphs: [
        'Woolwren is provided as is. It depends on Ravelry, which can change or end its service at any time. Check yardage against the pattern before you buy or cut yarn.',
        'Favorites and counters exist only on your phone, so keep a backup.',
      ],
    },
    { title: 'Questions', paragraphs: ['Write to us from Settings, under Contact support.'] },
  ],
};

/** Must agree with docs/privacy.md, which names the source of each retention period. */
export const PRIVACY_STATEMENT: LegalText = {
  title: 'Privacy',
  summary:
    'Most of your data stays on Ravelry or on this phone. We never see your password, and we never sell your data.',
  updatedOn: 'January 10, 2027',
  sections: [
    {
      title: 'On this phone',
      paragraphs: [
        'Your sign-in, in the phone’s secure storage, and copies of what you’ve viewed, for use offline. Signing out removes both, except the patterns of your downloaded PDFs.',
        'Your favorites, bundles, counters, drafts, blocked members, recent searches, settings, downloaded PDFs and photos waiting to upload. These stay after you sign out.',
      ],
    },
    {
      title: 'Through our server',
      paragraphs: [
        'Everything between the app and Ravelry passes through our server, including your searches, stash, projects and boards. Apart from the items below, it isn’t kept.',
      ],
    },
    {
      title: 'Kept on our server',
      paragraphs: [
        'Photos you upload, until you delete the photo or your data. Anyone who has a photo’s link can open it. A failed upload is deleted after 30 days.',
        'A copy of each reply or queue entry you create, and the number of each new project, for 30 days, so that a retry never creates it twice.',
        'Reports and support messages, with your username and any email address you give, for 90 days. They’re also emailed to our team.',
        'Your Ravelry sign-in, encrypted, for 10 minutes after it’s renewed, and while an upload or a refresh runs in the background.',
        'Unread counts and the names of last posters on your boards, for up to a day.',
        'Results of public pattern and yarn searches, for up to 7 days, not linked to you.',
        'Logs with your member number, the kind of request and any error. They never hold your sign-in, notes or posts. Your network address is used briefly to limit abuse.',
      ],
    },
    {
      title: 'Other companies',
      paragraphs: [
        'Crash reports can go to Sentry, with your phone’s model and the app’s version. They never hold your sign-in, notes or posts.',
        'Pictures load straight from Ravelry, or from the site a member linked to, which sees your network address.',
        'Your app store handles any subscription. We never see your payment details, and we give advertisers none of your Ravelry data.',
      ],
    },
    {
      title: 'Deleting your data',
      paragraphs: [
        'In Settings, Delete my data erases your photos, messages and copies from our server, and your account’s data from this phone. Logs and emails that our team already received aren’t erased by it; ask us under Contact support.',
        'What you published on Ravelry stays there. You can delete it, and withdraw Woolwren’s access, on Ravelry’s website.',
      ],
    },
  ],
};
