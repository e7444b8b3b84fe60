import {
  BOULEVARD_ANSWER_HASHES,
  POSTMAN_ROUTE,
  YEAR_ANSWER_HASHES,
  type WorldContent,
} from './postman-route.js';

export const POSTMAN_WORLD_EN: WorldContent = {
  id: '5b0c7a52-8f1e-4c63-9d27-3e6a1f40b8d1',
  locale: 'en',
  title: 'The Postman’s Last Letter',
  description:
    'In forty-one years on the District 1 round, Mr Sáu delivered every letter but one. It has six pages, no stamp and no address: each page only says where to walk next. His knees have retired, so today he hands it to you.\n\nAn invented story in real streets, from Bến Thành Market to the trees by the palace. Best by daylight. No tickets needed.',
  epilogue:
    'Under his last line is another, in violet ink.\n\n“Found this in your bag in 1986, while mending the strap. I read it twice and put it back. Why do you think I asked you to marry me that Sunday? If I had waited for the post, I would be waiting still. Come home, the rice is ready. Lan.”\n\nThe letter was delivered forty years ago. Only the postman never knew.',
  checkpoints: [
    {
      ...POSTMAN_ROUTE.market,
      title: 'The clock above the market',
      story:
        'The first page smells of star anise.\n\n“Miss, you do not know me. Every morning at ten past six I lean my bicycle under this clock, and every morning you buy one bunch of tuberoses and argue about the price. You always win. Today you dropped a stem, and I have carried it all round the district among the electricity bills.\n\nTomorrow I shall return it. I will look for you where the boulevard begins, by the cream-coloured hall with the tower.”',
      hint: 'Each of the four main gates is named for the way it faces. Ask a stallholder, or check on the map which side of the market you are on.',
      puzzle: {
        type: 'choice',
        prompt: 'Which gate of the market is under the clock tower?',
        options: ['The north gate', 'The east gate', 'The south gate', 'The west gate'],
        correctIndex: 2,
      },
    },
    {
      ...POSTMAN_ROUTE.cityHall,
      title: 'A tower on the square',
      story:
        'Rain has blurred the second page.\n\n“I did not return the flower. The sky opened, and we sheltered under the same awning for twenty minutes. You told me this boulevard was once a canal, and that in such weather it remembers. I know every house number from here to the river, and all I could think of to say was: yes.\n\nYou ran off along Lê Lợi with a newspaper over your head. There was a measuring tape around your neck, and a sequin on your sleeve.”',
      hint: 'Stand with City Hall behind you and find a street sign. The name has two words; accents are optional.',
      puzzle: {
        type: 'text',
        prompt: 'What is the name of the boulevard that runs from City Hall to the river?',
        answerHashes: BOULEVARD_ANSWER_HASHES,
      },
    },
    {
      ...POSTMAN_ROUTE.operaHouse,
      title: 'Two figures at the door',
      story:
        'The third page smells of greasepaint.\n\n“So you sew for the theatre, and your name is Lan. The doorman told me, for the price of two cigarettes. I have now seen the same play five times from the cheapest seat. I could not tell you who dies, but the queen’s sleeves are magnificent.\n\nEach night I wait where the stone women hold up the porch, and each night I am as talkative as they are. Enough. I shall do this the only way I know. I shall post it.”',
      hint: 'Step back into the square and look above the great arch, between the two winged figures.',
      puzzle: {
        type: 'choice',
        prompt: 'Which instrument crowns the front of the Opera House?',
        options: ['A drum', 'A lyre', 'A violin'],
        correctIndex: 1,
      },
    },
    {
      ...POSTMAN_ROUTE.postOffice,
      title: 'The stamp he never bought',
      story:
        'The fourth page has a clean square where a stamp should be.\n\n“I queued in my own post office, on my day off, under that great iron roof. At the counter I saw the flaw in the plan. The theatre is on my round. The letter would be sorted into my bag, and at half past nine I would have to put it in your hand myself.\n\nI asked for one envelope, said that I had forgotten my money, and went across the street to think.”',
      hint: 'Look near the big clock over the entrance. Type the later of the two years.',
      puzzle: {
        type: 'text',
        prompt: 'Two years are written above the Post Office door. When was the building finished?',
        answerHashes: YEAR_ANSWER_HASHES,
      },
    },
    {
      ...POSTMAN_ROUTE.cathedral,
      title: 'The lady who keeps secrets',
      story:
        'The fifth page is short.\n\n“I am not a Catholic, but the white lady in the square has the face of someone who does not gossip, so I read her all four pages. The pigeons left during the second.\n\nWhen I turned round you were on the kerb, with your flowers, holding my bag. You said that the strap was about to break and that you could mend it by Sunday. You said to meet you under the tall trees. I said: yes. I am getting good at that word.”',
      hint: 'The statue stands in the garden in front of the cathedral. Look at her hands.',
      puzzle: {
        type: 'choice',
        prompt: 'What is the statue in front of the cathedral holding?',
        options: ['A child', 'A lily', 'An open book', 'A globe'],
        correctIndex: 3,
      },
    },
    {
      ...POSTMAN_ROUTE.park,
      title: 'Under the tall trees',
      story:
        'The last page is new, and the hand shakes a little.\n\n“That Sunday you gave me back the bag and asked if I meant to marry you or only to follow you about. I never understood how you knew. So I had no need of this letter, and it has ridden in the lining ever since.\n\nWe have drunk our coffee under these trees every Sunday for forty years, and I have still not said it properly. Lan: I am glad it rained.”\n\nThere is something on the back. Find them a good tree first.',
      hint: 'Any tree will do. Stay off the road, look up, and take the picture.',
      puzzle: {
        type: 'photo',
        prompt: 'Photograph the tree that you would choose for their Sunday coffee.',
      },
    },
  ],
};
