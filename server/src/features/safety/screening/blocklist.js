// A term matches whole words, in any letter case and with or without accents. A word that also has
// an ordinary meaning in French, English or Arabic (retard, bite, con, sexe) is listed only inside
// a phrase.

const FRENCH_TERMS = {
  insults: `
    connard, connards, connasse, salope, salopes, salaud, pute, putes, pétasse, pouffiasse,
    grognasse, enculé, enculée, enfoiré, bâtard, bâtarde, fdp, ntm, nique ta mère, nique ta race,
    niquer, ta gueule, te faire foutre, je t'emmerde, sale con, gros con, pauvre con, conne,
    sale chienne, sale chien, sale traînée, grosse vache, grosse merde, sale merde, sous merde,
    pédé`,
  slurs: `
    bougnoule, bougnoules, bicot, négro, nègre, négresse, youpin, beurette, sale arabe, sale noir,
    sale noire, sale juif, sale juive, sale race, sale mécréant, sale mécréante`,
  sexualContent: `
    plan cul, plan q, ton cul, tes seins, tes fesses, nichons, ma bite, te baiser, suce moi,
    me sucer, fellation, branler, porno, photo nue, photos nues, toute nue, toi à poil,
    coucher avec toi, coucher avec moi, coup d'un soir, photo coquine, photos coquines`,
  threats: `
    te tuer, te buter, t'égorger, te violer, te frapper, va crever, suicide toi,
    tu vas le regretter, tu vas me le payer, je sais où tu habites, publier tes photos,
    diffuser tes photos`,
  scams: `
    mandat cash, transcash, neosurf, coupon pcs, coupons pcs, recharge pcs, carte pcs,
    envoie moi de l'argent, m'envoyer de l'argent, me faire un virement, fais moi un virement,
    ton rib, mon rib, coordonnées bancaires, numéro de carte`,
};

const ENGLISH_TERMS = {
  insults: `
    fuck, fucks, fucked, fucker, fucking, motherfucker, stfu, bitch, bitches, slut, sluts, whore,
    whores, cunt, asshole, arsehole, bastard, dickhead, wanker, twat, skank, piece of shit,
    retarded, faggot, fat cow, stupid cow`,
  slurs: 'nigger, nigga, paki, raghead, towelhead, kike, dirty arab, dirty kafir',
  sexualContent: `
    nudes, nude pic, nude pics, naked pic, naked pics, naked photo, naked photos, you naked,
    dick pic, my dick, my cock, pussy, tits, boobs, your ass, blowjob, horny, porn, sexting,
    sex with me, sex with you, sleep with me, one night stand, onlyfans, sugar daddy`,
  threats: `
    kill you, kill yourself, kys, rape you, beat you up, you will regret, you'll regret,
    i know where you live, leak your photos, leak your pics`,
  scams: `
    western union, moneygram, send me money, wire me, lend me money, gift card code, itunes card,
    steam card, bank details, card number, iban, bitcoin wallet, crypto wallet, usdt,
    guaranteed profit, guaranteed returns, cashapp`,
};

const ARABIC_TERMS = {
  insults: `
    شرموطة, شرموط, قحبة, قحاب, عاهرة, منيوك, منيوكة, متناكة, عرص, ديوث, كسمك, كس امك, كس اختك,
    ابن الكلب, بنت الكلب, ابن الحرام, يا كلب, يا كلبة, يا حمار, يا حمارة, يا حيوان, يا حقير,
    يا حقيرة, يلعن ابوك, يلعن امك, تفو عليك`,
  transliteratedInsults: `
    kahba, qahba, 9ahba, 9a7ba, sharmouta, sharmuta, charmouta, zebi, zamel, kosomak, nikomok`,
  sexualContent: 'سكس, انيكك, زبي, طيز, طيزك, كسك, صور عارية, صورة عارية',
  threats: 'سأقتلك, اقتلك, هقتلك, نقتلك, سأذبحك, اذبحك, سأفضحك, سأنشر صورك',
  scams: 'ويسترن يونيون, رقم بطاقتك, حسابك البنكي, ارسل لي المال, ارسلي لي المال',
};

export const BLOCKLISTED_TERMS = [FRENCH_TERMS, ENGLISH_TERMS, ARABIC_TERMS]
  .flatMap(Object.values)
  .flatMap(termList => termList.split(','))
  .map(term => term.trim());
