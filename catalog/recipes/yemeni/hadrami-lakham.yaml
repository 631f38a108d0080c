title: صانونة اللخم
aliases: [لخم, لخم حضرمي, Hadrami Lakham]
about: اللخم قرش مملح مجفف كانت القوافل تحمله من الساحل إلى وادي حضرموت.
course: main
serves: 4
minutes: {prep: 20, cook: 60, wait: 480}
picture: stew brown
steps:
- do: ننقع السمك في ماء وفير في الثلاجة 8 ساعات، ونبدل الماء مرتين.
  add: [dried-fish 300 g (لخم), water]
  wait: 480
  skill: [soak]
- do: نسلقه في ماء جديد 25 دقيقة، ثم نصفيه وننزع جلده وغضاريفه ونفتته.
  timer: 25
  skill: [boil]
  cue: يلين وتخف ملوحته.
- do: نشوّح البصل في الزيت 8 دقائق.
  add: [onion 2 (مفروم), vegetable-oil 4 tbsp]
  timer: 8
  skill: [saute]
  cue: يصير ذهبيًا.
- do: نضيف السمك والثوم والطماطم والبهارات والتمر الهندي والماء، ونطهو على نار هادئة 25 دقيقة.
  add: [garlic 4, tomato 3 (مفرومة), cumin 2 tsp, chili-powder 1 tsp, turmeric 0.5 tsp, tamarind 20 g (منقوع ومصفى), water 2 cup]
  timer: 25
  skill: [stew]
  cue: تثخن الصلصة.
- do: نقدمه مع الأرز.
  add: [cooked-rice 4 cup optional]
