title: شراب القديد
aliases: [قديد, نقيع المشمش اليمني, Yemeni Dried Apricot Drink]
about: القديد في صنعاء مشمش مجفف يُغلى ويُبرَّد لإفطار رمضان.
course: drink
labels: [ramadan]
serves: 4
minutes: {prep: 5, cook: 15, wait: 240}
picture: cold-drink orange
steps:
- do: نغلي المشمش في الماء مع السكر والهيل على نار هادئة 15 دقيقة.
  add: [dried-apricot 200 g, water 1.25 l, sugar 4 tbsp, cardamom 3]
  timer: 15
  skill: [simmer]
  cue: ينتفخ ويلين.
- do: نهرس بعضه ونبرّده 4 ساعات، ونقدمه بحباته.
  wait: 240
  skill: [mash]
