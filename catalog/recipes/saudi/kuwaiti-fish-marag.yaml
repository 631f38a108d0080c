title: مرق هامور كويتي
aliases: [مرق سمك كويتي, مرق سمچ, Kuwaiti Fish Marag]
about: مرق سمك حامض بالصبار، وهو التمر الهندي في الكويت، مع الشبت والكزبرة.
course: main
serves: 4
minutes: {prep: 20, cook: 40}
picture: stew red
steps:
- do: نرش السمك بالكركم والملح، ونحمّره في الزيت دقيقتين لكل وجه ونرفعه.
  add: [hamour 800 g (قطع), turmeric 1 tsp, salt 2 tsp, vegetable-oil 4 tbsp]
  timer: 2
  skill: [pan-fry]
  cue: يتماسك سطحه.
- do: نشوّح البصل والثوم والشبت والكزبرة الخضراء في الزيت نفسه 8 دقائق.
  add: [onion 2 (مفروم), garlic 6, dill 0.5, cilantro 0.5]
  timer: 8
  skill: [saute]
  cue: يصفر البصل.
- do: نضيف الطماطم ومعجونها والبهارات واللومي والتمر الهندي والماء ونغلي 18 دقيقة.
  add: [tomato 3 (مبشورة), tomato-paste 1 tbsp, fish-spice 1 tbsp, dried-lime 2, tamarind 25 g (منقوع ومصفى), water 3 cup]
  timer: 18
  skill: [simmer]
  cue: يثخن المرق.
- do: نعيد السمك ونطهو على نار هادئة 10 دقائق.
  timer: 10
  skill: [simmer]
  cue: يتفتت بالشوكة.
