title: عصيدة سودانية
aliases: [لقمة سودانية, عصيدة الذرة, Sudanese Aseeda]
about: قالب من الذرة المخمرة يُصب حوله الملاح، ويتوسط إفطار رمضان في الشارع السوداني.
course: side
serves: 5
minutes: {prep: 15, cook: 22, wait: 735}
picture: porridge cream dome
steps:
- do: نخلط دقيق الذرة الرفيعة بالماء والخميرة ونغطيه 12 ساعة.
  add: [sorghum-flour 350 g, water 450 ml, yeast 0.25 tsp]
  wait: 720
  skill: [ferment]
- do: نغلي الماء والملح، ونصب فيه الخليط ونضربه بملعقة خشبية على نار متوسطة إلى هادئة 20 دقيقة.
  add: [water 750 ml, salt 1 tsp]
  timer: 20
  skill: [beat-porridge]
  cue: تثقل وتلمع ولا تلتصق بإصبع مبلل.
- do: نصبها في زبدية مدهونة بالزيت، ونقلبها بعد 15 دقيقة.
  add: [vegetable-oil 1 tsp]
  wait: 15
