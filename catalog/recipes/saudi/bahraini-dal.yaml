title: دال بحريني
aliases: [عدس بحريني, دال الريوق, Bahraini Dal]
about: عدس ثخين باللومي، من صحون الريوق في مقاهي سوق المنامة.
course: breakfast
serves: 4
minutes: {prep: 10, cook: 35}
picture: beans orange
steps:
- do: نشوّح البصل والثوم والزنجبيل في الزيت 7 دقائق.
  add: [onion 1 (مفروم), garlic 4, ginger 10 g, vegetable-oil 3 tbsp]
  timer: 7
  skill: [saute]
  cue: يصير البصل ذهبيًا.
- do: نضيف العدس والطماطم والبهارات واللومي والماء، ونطهو على نار هادئة 28 دقيقة.
  add: [red-lentil 250 g, tomato 2 (مفرومة), gulf-spice 2 tsp, turmeric 0.5 tsp, dried-lime 1, water 900 ml]
  timer: 28
  skill: [simmer]
  cue: يذوب العدس ويثخن.
- do: نضيف الملح والكزبرة الخضراء.
  add: [salt 1.25 tsp, cilantro 0.25]
