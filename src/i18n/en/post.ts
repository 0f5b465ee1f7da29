export const post = {
  title: 'Post',
  reportTitle: 'Report no. {{number}}',
  offline: 'This post may have changed since it was saved.',
  formerAuthor: 'A resident',
  edited: '{{time}} · edited',
  heart: {
    label: 'Heart, {{count}} so far',
    give: 'Give a heart',
    support: 'Support this',
    likes_one: '{{count}} likes this',
    likes_other: '{{count}} like this',
    supports_one: '{{count}} supports this',
    supports_other: '{{count}} support this',
  },
  media: {
    enlarge: 'Enlarge photo',
    video: 'Video',
    play: 'Play video',
    preparing: 'The video is being prepared',
    unplayable: 'This video cannot be played',
    offline: 'Videos need an internet connection',
    failed: 'The video did not play. Tap to try again.',
  },
  location: {
    title: 'Location',
    map: 'Map of the reported location',
    pin: 'Reported location',
    enlarge: 'Enlarge map',
  },
  timeline: {
    title: 'Status history',
    officialReply: 'Official reply',
  },
  withdrawn: {
    badge: 'Withdrawn',
    title: 'Withdrawn by author',
    message:
      'Its text and photo or video were removed. The answers from the town hall stay public.',
  },
  hidden: {
    badge: 'Hidden',
    title: 'This post is hidden',
    automatic:
      'Several residents reported it, so it was hidden automatically until the town hall has looked at it.',
    byEditor: 'The town hall has hidden it.',
    reason: 'Reason: {{reason}}',
    audience: 'Only its author and the town hall can see it.',
    contact: 'Questions? Contact {{name}}.',
    call: 'Call',
    email: 'E-mail',
  },
  edit: {
    title: 'Edit post',
    label: 'Your message',
    hint: 'You can change the text for 24 hours after posting.',
    saved: 'Your post was updated',
  },
  delete: {
    title: 'Delete this post?',
    message:
      'Its text, photo or video and hearts will be removed for everyone. This cannot be undone.',
    confirm: 'Delete post',
    done: 'Your post was deleted',
  },
  withdraw: {
    title: 'Withdraw this report?',
    message:
      'The town hall has already answered, so its answers stay public. Your name, text, photo or video and location will be removed. This cannot be undone.',
    confirm: 'Withdraw report',
    done: 'Your report was withdrawn',
  },
  flag: {
    title: 'Report content',
    question: 'What is wrong with this post?',
    reasonRequired: 'Please choose a reason.',
    reasons: {
      spam: 'Spam or advertising',
      offensive: 'Offensive or hurtful',
      personal_data: 'Shows personal data',
      other: 'Something else',
    },
    note: 'Note (optional)',
    anonymous: 'The author is not told who reported it.',
    submit: 'Send to the town hall',
    done: 'Thank you. The town hall will look at it.',
  },
  mute: {
    action: 'Mute author',
    option: 'Mute {{name}}',
    description: 'You will no longer see their posts',
    title: 'Mute {{name}}?',
    message:
      'You will no longer see their posts. They are not told, and you can undo this in your profile.',
    confirm: 'Mute',
    done: '{{name}} is muted',
  },
};
