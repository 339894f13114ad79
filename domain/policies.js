// The app and the hosted pages show these texts.

export const COMMUNITY_RULES = [
  {
    icon: 'heart-outline',
    title: 'Be a good tablemate',
    text: 'Treat everyone with respect. Harassment, threats and hate speech are never allowed.',
  },
  {
    icon: 'happy-outline',
    title: 'Keep it fit for all ages',
    text: 'No sexual, violent, illegal or otherwise objectionable content in names, notes, posts or chat.',
  },
  {
    icon: 'megaphone-outline',
    title: 'No spam, no pretending',
    text: 'Don’t advertise, flood the chat, pose as someone else or share another person’s details.',
  },
  {
    icon: 'swap-horizontal-outline',
    title: 'Give up seats you won’t use',
    text: 'If your plans change, leave the table so that the next player in reserve can play.',
  },
  {
    icon: 'flag-outline',
    title: 'Report and block',
    text: 'You can report any message, post, table or member to the organizers, and block anyone. Offensive words are hidden until you choose to see them. Organizers remove content and members that break these rules.',
  },
];

export const PRIVACY_SUMMARY = [
  {
    icon: 'mail-outline',
    title: 'Contact details',
    text: 'Your e-mail address is used only to sign you in. Members of your conventions see your display name. Your contact note is shown only to organizers, to the hosts of tables you join, and to the seated players at tables you host.',
  },
  {
    icon: 'chatbubbles-outline',
    title: 'Your content',
    text: 'The tables, messages and posts that you write are shown to the members of that convention. Your reports go to its organizers. Your settings and the people you block are private.',
  },
  {
    icon: 'finger-print-outline',
    title: 'Identifiers',
    text: 'Your account ID, the ID that Google or Apple gives us if you sign in with them, and a push token for each phone that gets notifications.',
  },
  {
    icon: 'time-outline',
    title: 'Usage data',
    text: 'When you created your account, joined a convention, signed up for a table, and sent or read something in the app. There are no ads, analytics or tracking.',
  },
  {
    icon: 'trash-outline',
    title: 'Deleting your account',
    text: 'Deleting your account removes your contact details, identifiers, usage data, posts and table notes. Your tables keep their game, time, room and players, and conventions you organized carry on, without your name. Your messages stay under “Deleted user”, unless you choose to erase them too.',
  },
];

export const DELETION_CONSEQUENCES = [
  {
    icon: 'swap-horizontal-outline',
    title: 'Your seats are freed',
    text: 'They go to the next players in reserve.',
  },
  {
    icon: 'close-circle-outline',
    title: 'Tables you host are cancelled',
    text: 'Their players are told, and still see the game, time and room.',
  },
  {
    icon: 'person-remove-outline',
    title: 'Your data is removed',
    text: 'Your profile, sign-in details, posts, table notes and inbox.',
  },
  {
    icon: 'chatbubbles-outline',
    title: 'Your messages lose your name',
    text: 'They stay under “Deleted user”, unless you choose to erase them when you confirm.',
  },
];
