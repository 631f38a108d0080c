title: بلوف أوزبكي
aliases: [أرز أوزبكي, بلاو, أوش, Uzbek Plov]
about: طبق الأعراس الأوزبكية، يُطهى أرزه فوق اللحم والجزر دون تقليب.
course: main
serves: 6
minutes: {prep: 30, cook: 110}
equipment: [قدر ثقيل]
picture: rice-platter orange
steps:
- do: نحمّر لحم الغنم ثم البصل في الزيت الحامي 15 دقيقة.
  add: [lamb 800 g (قطع كبيرة), onion 2 (شرائح), vegetable-oil 160 ml]
  timer: 15
  skill: [brown]
  cue: يصير البصل بنيًا ذهبيًا.
- do: نضيف الجزر ونقلّبه برفق 10 دقائق.
  add: [carrot 650 g (عيدان غليظة)]
  timer: 10
  cue: ينثني دون أن ينكسر.
- do: نضيف الماء والكمون والزرشك والملح ورؤوس الثوم، ونطهو بغطاء موارب على نار هادئة 50 دقيقة.
  add: [water 650 ml, cumin-seed 1 tbsp, barberry 1 tbsp, salt 3 tsp, garlic 80 g (رؤوس كاملة)]
  timer: 50
  skill: [simmer]
  cue: يطرى اللحم.
- do: نفرد الأرز المغسول فوقه، ونضيف ماء مغليًا يعلوه بسنتيمتر، ونغليه مكشوفًا على نار قوية دون تقليب 10 دقائق.
  add: [short-grain-rice 650 g]
  timer: 10
  cue: يغيب الماء عن السطح.
- do: نكوّمه ونثقبه ونغطيه بإحكام على أهدأ نار 22 دقيقة، ثم نغرفه واللحم فوقه.
  timer: 22
  skill: [dum]
  cue: الحب ناضج منفصل.
