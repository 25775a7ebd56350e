const splitWords = text => text.trim().split(/\s+/);

const NORTH_AFRICAN = {
  origins: ['MA', 'DZ', 'TN'],
  languages: ['ar'],
  female: splitWords(`Inès Nour Amina Leïla Yasmine Sarah Imane Hajar Asma Lina Soukaïna Dounia
    Kenza Hanane Meriem Zineb Sofia Rania Houda Samia Chaïma Manel Sabrina Wafa Assia Safia Hind`),
  male: splitWords(`Karim Bilal Mehdi Anas Ilyes Sofiane Hamza Amine Yassine Rayan Nassim Walid
    Adel Ayoub Reda Samir Nabil Zakaria Ismaël Tarek Idris Marwan Hicham Younès Sami Farid Jalil`),
};
const WEST_AFRICAN = {
  origins: ['SN', 'MR'],
  languages: ['wo', 'snk', 'ff'],
  female: splitWords('Awa Khady Fatou Aminata Mariama Aïssatou Ndèye Coumba Bintou Oumou'),
  male: splitWords('Moussa Ousmane Ibrahima Cheikh Mamadou Abdoulaye Lamine Souleymane Demba'),
};
const TURKISH = {
  origins: ['TR'],
  languages: ['tr'],
  female: splitWords('Elif Zeynep Merve Esra Büşra Selin Derya Ayşe'),
  male: splitWords('Emre Kerem Yunus Burak Selim Murat Enes Hakan'),
};
const SOUTH_ASIAN = {
  origins: ['PK', 'IN'],
  languages: ['ur', 'pa'],
  female: splitWords('Aisha Zainab Hira Sana Mahnoor Fatima Iqra Sadia Amna Noreen'),
  male: splitWords('Usman Imran Hassan Faisal Zain Omar Haris Saad Danyal Adnan'),
};
const SOMALI = {
  origins: ['SO'],
  languages: ['so'],
  female: splitWords('Hodan Sagal Ayaan Ilhan Ifrah'),
  male: splitWords('Abdi Guled Liban Yahya Warsame'),
};

/** The source values of the seeded profiles in each language. A repeated background is more frequent. */
export const PROFILE_TEXTS = {
  fr: {
    backgrounds: [NORTH_AFRICAN, NORTH_AFRICAN, NORTH_AFRICAN, WEST_AFRICAN, TURKISH],
    professions: [
      { female: 'Infirmière', male: 'Infirmier' },
      { female: 'Ingénieure en énergie', male: 'Ingénieur en énergie' },
      { female: 'Professeure des écoles', male: 'Professeur de mathématiques' },
      { female: 'Avocate', male: 'Avocat' },
      { female: 'Développeuse', male: 'Développeur' },
      { female: 'Sage-femme', male: 'Kinésithérapeute' },
      { female: 'Comptable', male: 'Comptable' },
      { female: 'Pâtissière', male: 'Boulanger' },
      { female: 'Graphiste', male: 'Électricien' },
      { female: 'Médecin généraliste', male: 'Dentiste' },
      { female: 'Éducatrice spécialisée', male: 'Éducateur sportif' },
      { female: 'Opticienne', male: 'Conducteur de tramway' },
      { female: 'Doctorante en biologie', male: 'Chef de chantier' },
    ],
    introductions: [
      'Le dimanche, on me trouve au marché puis à table avec toute la famille.',
      'Je passe mes week-ends en montagne et mes soirées dans les livres.',
      'Bénévole dans une maraude depuis quatre ans, j’y ai appris l’essentiel.',
      'J’apprends l’arabe littéraire, lentement mais sûrement.',
      'Je cuisine beaucoup trop pour une seule personne.',
      'Plutôt calme, sauf pendant les jeux de société.',
      'Ma omra de l’an dernier a remis mes priorités dans l’ordre.',
      'Course à pied le matin, thé à la menthe le soir.',
      'J’aime les voyages en train, les musées et les longues discussions.',
    ],
    wishes: [
      'Je cherche une relation sincère, tournée vers le mariage.',
      'J’aimerais fonder un foyer paisible où l’on rit souvent.',
      'J’espère rencontrer quelqu’un avec qui avancer dans la foi.',
      'La douceur et la parole tenue comptent plus que tout pour moi.',
      'Nos familles auront leur place dès le début.',
    ],
  },
  en: {
    backgrounds: [SOUTH_ASIAN, SOUTH_ASIAN, SOMALI],
    professions: [
      'Teacher',
      'Optometrist',
      'Civil engineer',
      'Nurse',
      'Accountant',
      'Product designer',
    ].map(profession => ({ female: profession, male: profession })),
    introductions: [
      'Weekends are for long walks and longer family lunches.',
      'I help at a food bank on Saturdays and read history on Sundays.',
      'Slowly learning Arabic, quickly learning to bake.',
      'Happiest with a flask of tea at the top of a hill.',
    ],
    wishes: [
      'I hope to build a calm and generous home.',
      'Looking for a best friend to grow in faith with.',
      'Kindness and honesty matter most to me.',
    ],
  },
};
