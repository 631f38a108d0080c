title: أرز بالتمر الهندي
aliases: [بوليوداراي, بوليهورا, Tamarind Rice]
about: أرز حامض يوزَّع في معابد جنوب الهند، يُخلط بمعجون تمر هندي مسبّك.
course: side
serves: 4
minutes: {prep: 15, cook: 22, wait: 20}
picture: rice-bowl brown
steps:
- do: ننقع التمر الهندي في الماء الساخن 20 دقيقة، ثم نمرسه ونصفيه.
  add: [tamarind 50 g, water 1.25 cup]
  wait: 20
  skill: [soak]
- do: نحمّر بذور الخردل والحمص المجروش والفول السوداني والفلفل المجفف وورق الكاري في زيت السمسم 3 دقائق.
  add: [mustard-seed 1 tsp, chana-dal 1 tbsp, peanut 40 g optional, dried-chili 4, curry-leaf 15, sesame-oil 4 tbsp or vegetable-oil (غير محمص)]
  timer: 3
  skill: [tasha]
  cue: تشقرّ الحبوب.
- do: نصب النقيع مع البهارات والجاجري والملح، ونغليه 14 دقيقة.
  add: [turmeric 0.5 tsp, coriander 2 tsp, fenugreek 0.25 tsp, jaggery 2 tsp, salt 1.25 tsp]
  timer: 14
  skill: [reduce]
  cue: يصير معجونًا يعلوه الزيت.
- do: نضيف الأرز المطبوخ ونقلّب على نار هادئة 5 دقائق.
  add: [cooked-rice 750 g]
  timer: 5
  cue: يسخن وتتلون كل حبة.
