/** The seed's answers to each prompt. Each suits a woman or a man of any profession. */
export const PROMPT_ANSWERS = {
  fr: {
    friday_at_home: [
      'La joumou’a, puis un long déjeuner où il manque toujours une chaise.',
      'La sourate Al-Kahf le matin, et l’odeur du pain chaud dans tout l’appartement.',
      'Les téléphones dans un tiroir et nos parents à table.',
      'Une assiette pour la voisine du dessous, avant même de nous servir.',
      'Rentrer tôt, cuisiner à deux et refaire la semaine jusqu’à minuit.',
    ],
    when_we_disagree: [
      'Je fais un tour, je reviens avec du thé et j’écoute d’abord.',
      'On ne se couche pas fâchés, quitte à se coucher tard.',
      'Il me faut dix minutes de silence. Ensuite, je sais dire pardon.',
      'Je baisse la voix. Chez nous, personne n’aura raison en criant.',
      'Je me rappelle que c’est nous deux contre le problème.',
    ],
    daily_faith: [
      'Le calme après le fajr, quand la ville dort encore.',
      'Un bismillah avant de commencer, un hamdoulillah même quand ça rate.',
      'Une page de Coran dans le tram, tous les matins.',
      'Rendre la monnaie en trop, même si personne ne l’a remarqué.',
      'Appeler ma mère chaque soir et lui demander ses douas.',
    ],
    good_marriage: [
      'Avoir hâte de rentrer, même après vingt ans.',
      'Deux personnes qui se disent encore merci pour un café.',
      'Pouvoir dire « je n’y arrive pas » sans craindre le regard de l’autre.',
      'De la tendresse les bons jours, de la miséricorde les autres.',
      'Celui de mes grands-parents : cinquante ans, et ils se taquinent toujours.',
    ],
    showing_care: [
      'Je retiens les détails : le rendez-vous qui inquiète, le dessert préféré.',
      'Une soupe devant la porte dès que quelqu’un tousse.',
      'Je parle peu, mais je suis là à six heures pour le déménagement.',
      'Des petits mots glissés dans les poches de manteau.',
      'Je remplis les papiers de toute la famille, et avec le sourire.',
    ],
    family_lesson: [
      'Quand il y en a pour quatre, il y en a pour six.',
      'Mon père n’a jamais promis ce qu’il ne pouvait pas tenir. J’essaie d’en faire autant.',
      'La patience de ma grand-mère, que j’espère transmettre à mon tour.',
      'On ne rend jamais un plat vide.',
      'À cinq dans un trois-pièces, on apprend vite à partager et à pardonner.',
    ],
    friends_say: [
      'Que j’arrive en avance et que je repars après la vaisselle.',
      'Qu’on peut m’appeler à trois heures du matin.',
      'Que je ris de mes blagues avant d’arriver à la fin.',
      'Qu’un secret est en sécurité avec moi. Un gâteau, beaucoup moins.',
      'Que j’ai l’air timide pendant exactement une demi-heure.',
    ],
    working_on: [
      'Laisser le travail au travail, pour être vraiment là le soir.',
      'Réciter Al-Mulk par cœur. Trois versets par semaine, sans tricher.',
      'Refaire les recettes de ma mère, qui mesure tout « à l’œil ».',
      'Demander de l’aide avant d’en avoir vraiment besoin.',
      'Nager. Il n’est jamais trop tard pour le petit bassin.',
    ],
    in_ten_years: [
      'Dans une maison avec un figuier, et une chambre prête pour nos parents.',
      'De retour du hajj, déjà en train d’économiser pour y emmener nos mères.',
      'Sur la route des vacances, à débattre encore du meilleur itinéraire.',
      'À la tête d’une petite association de quartier, fatigués et contents.',
      'Avec moins de choses, plus de temps et une très grande bibliothèque.',
    ],
    ramadan_together: [
      'Je m’occupe du shour si quelqu’un veut bien s’occuper du réveil.',
      'Un soir chez vos parents, un soir chez les miens, un soir rien qu’à nous.',
      'Rentrer du tarawih à pied, en prenant le chemin le plus long.',
      'Une table ouverte aux étudiants qui sont loin de chez eux.',
      'Des dattes, un repas tout simple, et du temps gardé pour l’essentiel.',
    ],
    small_joy: [
      'Les vocaux de quatre minutes de ma nièce, qui n’a rien à dire.',
      'Une nouvelle feuille sur mon citronnier, que tout le monde croyait perdu.',
      'Le salam d’un ancien qui me prend pour quelqu’un de sa famille.',
      'Traverser le pont à vélo quand le soleil se lève.',
      'Le croûton de la baguette, avant d’arriver à la maison.',
    ],
    admired_quality: [
      'La douceur de ceux qui auraient toutes les raisons d’être durs.',
      'Parler au serveur comme on parle à son directeur.',
      'Savoir dire « j’avais tort » sans ajouter « mais ».',
      'La générosité discrète, celle qu’on découvre des années après.',
      'La constance. Un peu chaque jour vaut mieux que de grands discours.',
    ],
  },
  en: {
    friday_at_home: [
      'Ironed clothes, a little oud, and biryani for whoever follows us back from the mosque.',
      'Finishing early, ringing both sets of parents, then losing at Scrabble.',
    ],
    when_we_disagree: [
      'Put the kettle on. Few arguments survive a second cup.',
      'Ask one more question before I defend myself.',
    ],
    daily_faith: [
      'I plan my meetings around the prayers, and not the other way round.',
      'I catch myself about to complain, and count three blessings instead.',
    ],
    good_marriage: [
      'Two people who each think they got the better deal.',
      'A place where you can take off your brave face.',
    ],
    showing_care: [
      'Scraping the ice off your windscreen before you’re up.',
      'Cutting up fruit and leaving it beside you without a word.',
    ],
    family_lesson: [
      'Feed the guest first, and ask why they came afterwards.',
      'My parents started again from nothing, twice, and never turned bitter.',
    ],
    friends_say: [
      'I’m the one with the spreadsheet, the snacks and the spare charger.',
      'I give honest advice, and wait to be asked for it.',
    ],
    working_on: [
      'My tajweed, with a teacher who is eleven years younger than me.',
      'Saying no to overtime and yes to Sunday lunch.',
    ],
    in_ten_years: [
      'On an allotment, far too proud of six tomatoes.',
      'Hosting Eid for both families, and somehow enjoying it.',
    ],
    ramadan_together: [
      'Whispering over porridge at four in the morning.',
      'Finding out whose family makes the better samosas, diplomatically.',
    ],
    small_joy: [
      'The front seat of the bus and a rainy window.',
      'A second-hand book with someone’s notes in the margin.',
    ],
    admired_quality: [
      'Speaking well of people who have left the room.',
      'Keeping small promises as carefully as big ones.',
    ],
  },
};
