title: الرفيسة العمية
aliases: [رفيسة بالخبز اليابس, Rfissa Amya]
about: رفيسة البوادي بلا دجاج، يُبخَّر لها الخبز اليابس ويُسقى بمرق البصل والعدس.
course: main
serves: 4
minutes: {prep: 20, cook: 65}
equipment: [كسكاس]
picture: fatteh brown
steps:
- do: نشوّح البصل والطماطم في زيت الزيتون مع البهارات والملح 10 دقائق.
  add: [onion 4 (شرائح), tomato 2 (مبشورة), olive-oil 5 tbsp, ras-el-hanout 2 tsp, turmeric 1 tsp, ground-ginger 1 tsp, fenugreek 0.5 tsp, salt 1.5 tsp]
  timer: 10
  skill: [saute]
  cue: يذبل البصل.
- do: نضيف العدس والكزبرة الخضراء والماء، ونطهو تحت الغطاء على نار هادئة 40 دقيقة.
  add: [brown-lentil 200 g, cilantro 0.5, water 1.4 l]
  timer: 40
  skill: [simmer]
  cue: تُهرس الحبة بسهولة.
- do: نفتت الخبز ونبخّره فوق القدر 15 دقيقة.
  add: [country-bread 450 g (يابس)]
  timer: 15
  skill: [steam]
  cue: يطرى الخبز.
- do: نفركه بالسمن في قصعة، ونسقيه بالمرق ونغطيه بالبصل والعدس.
  add: [smen 2 tsp or olive-oil]
