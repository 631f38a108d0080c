title: شوربة السمك الفيتنامية الحامضة
aliases: [كان تشوا, Canh Chua]
about: شوربة جنوب فيتنام، تجمع التمر الهندي والأناناس والبامية.
course: soup
serves: 4
minutes: {prep: 15, cook: 18}
picture: soup orange
steps:
- do: نمرس التمر الهندي في الماء الساخن ونصفيه في قدر، ونغليه مع الأناناس والسكر وصلصة السمك 5 دقائق.
  add: [tamarind 40 g, water 1.2 l, pineapple 180 g (قطع صغيرة), sugar 2 tbsp, fish-sauce 3 tbsp]
  timer: 5
  cue: يتوازن الحامض والحلو.
- do: نضيف سمك السلور والبامية والطماطم ونطهو برفق 10 دقائق.
  add: [catfish 500 g (شرائح), okra 120 g, tomato 2 (أرباع)]
  timer: 10
  skill: [simmer]
  cue: يبيضّ السمك حتى قلبه.
- do: نحمّر الثوم في الزيت دقيقتين ونصبه عليها مع الريحان التايلندي.
  add: [garlic 4, vegetable-oil 1 tbsp, thai-basil 0.25]
  timer: 2
  skill: [tasha]
  cue: يصير الثوم ذهبيًا.
