export const compose = {
  submit: 'Post',
  openSettings: 'Open settings',
  category: {
    heading: 'What is it about?',
    townHall: 'Tell the town hall',
    neighbours: 'Tell your neighbours',
    isPublic: 'Everyone can see this post',
    change: 'Change',
  },
  message: {
    label: 'Your message',
    contactHint: 'Add a way to reach you, such as a phone number that everyone may see.',
    empty: 'Please write a few words.',
    tooLong: 'Please shorten your message to {{limit}} characters.',
    placeholders: {
      help: 'What do you need, or what can you offer?',
      jobs: 'What kind of work, and from when?',
      projects: 'What are you planning, and who can join in?',
      leisure: 'What would you like to do, and when?',
      events: 'What is on, when and where?',
      idea: 'What would you like to improve?',
      defect: 'What is broken, and since when?',
    },
  },
  media: {
    label: 'Photo or video',
    required: 'Every post needs one',
    hint: 'A video can be up to {{seconds}} seconds long.',
    missing: 'Please add a photo or a video. Every post needs one.',
    remove: 'Remove',
    image: 'Your photo',
    video: 'Your video',
    play: 'Your video is attached. Tap to watch it.',
    playFailed: 'Your video is attached, but this phone cannot play it.',
    sources: { photo: 'Photo', video: 'Video', gallery: 'Gallery' },
    problems: {
      videoTooLong:
        'Videos can be at most {{seconds}} seconds long. Please shorten this one, or choose another.',
      videoTooLarge:
        'Videos can be at most {{videoMegabytes}} MB. Please shorten this one, or choose another.',
      imageTooLarge: 'Photos can be at most {{imageMegabytes}} MB. Please choose another one.',
      unavailable:
        'The camera or this file could not be opened. Please try another photo or video.',
      notStored: 'This could not be saved on your phone. Please free some space and try again.',
    },
    denied: {
      camera: 'Belfry may not use your camera',
      microphone: 'Belfry may not use your microphone, which a video needs',
      gallery: 'Belfry may not open your gallery',
      message:
        'A photo or video is part of every post, so text alone cannot be sent. You can allow access in your phone’s settings.',
    },
  },
  location: {
    label: 'Where is it?',
    omit: 'No location',
    omitted: 'This report has no location',
    add: 'Add a location',
    placed: 'Everyone can see this pin.',
    unplaced: 'Place the pin to add a location to your report.',
    locate: 'My position',
    move: 'Place pin',
    openMap: 'Open the large map',
    map: 'Map for placing the pin',
    mapHint: 'Tap the spot on the map, or drag the pin there.',
    usesCentre: 'The pin starts at the village centre. You can place it yourself.',
    keepsPin: 'The pin stays where you put it.',
    problems: {
      denied: 'Belfry may not use your position',
      unavailable: 'Your position could not be found',
      outsideMap: 'You are outside the municipality’s map',
    },
  },
  similar: {
    title: 'Similar reports',
    hint: 'Is yours already here? Give it a heart instead.',
    count_one: 'See {{count}} similar report',
    count_other: 'See {{count}} similar reports',
    distance: '{{distance}} away',
    matchingWords: 'Similar words',
    showMore: 'Show more',
  },
  draft: {
    resume: 'Continue draft',
    resumed: 'You are continuing your saved draft.',
    discard: 'Discard draft',
    discardTitle: 'Discard this draft?',
    discardMessage: 'Its text, photo or video and pin will be removed from Belfry.',
  },
  offline: {
    title: 'You are offline',
    message: 'Your draft is saved. You can post it once you are connected.',
  },
  sending: {
    image: 'Sending your photo',
    video: 'Sending your video',
    publishing: 'Publishing your post',
    percent: '{{percent}}%',
    hint: 'You can keep using Belfry in the meantime.',
    cancel: 'Cancel sending',
  },
  sent: {
    post: 'Your post is on the board.',
    report: 'Thank you. Report no. {{number}} has reached the town hall.',
  },
  failure: {
    title: 'Your post was not sent',
    toast: 'Sending failed. Your draft is saved.',
  },
  earlierVersion: {
    title: 'This post is already on the board',
    message:
      'It arrived before your latest changes. You can discard this draft, or send it as a new post.',
  },
  signedOut: {
    title: 'Please sign in again',
    message: 'Your draft is saved on this phone, and will be here when you are back.',
    action: 'Sign in',
  },
  blocked: {
    title: 'You cannot post right now',
    message:
      'The town hall has blocked your account from posting. Please get in touch if you have questions.',
    call: 'Call the town hall',
  },
};
