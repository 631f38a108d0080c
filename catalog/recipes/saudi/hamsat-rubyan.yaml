title: حمسة روبيان
aliases: [حميسة ربيان, حمسة ربيان, Gulf Shrimp Hamsa]
about: روبيان بالبصل والشبت واللومي، يُقدَّم في الغبقة أو فوق الأرز الأبيض.
course: side
serves: 4
minutes: {prep: 15, cook: 22}
picture: saute orange
steps:
- do: نشوّح البصل والبطاطس في الزيت 12 دقيقة.
  add: [onion 2 (مفروم), potato 1 (مكعبات دقيقة), vegetable-oil 4 tbsp]
  timer: 12
  skill: [saute]
  cue: تلين البطاطس.
- do: نضيف الثوم والطماطم والبهارات واللومي والملح ونقلب 5 دقائق.
  add: [garlic 4, tomato 1 (مفرومة), gulf-spice 2 tsp, turmeric 0.5 tsp, ground-dried-lime 1 tsp, salt 1 tsp]
  timer: 5
  skill: [reduce]
  cue: تذوب الطماطم.
- do: نضيف الروبيان والشبت ونقلب 5 دقائق.
  add: [shrimp 500 g (مقشر), dill 0.5]
  timer: 5
  skill: [saute]
  cue: يصير ورديًا معتمًا.
