title: راسام
aliases: [رسم هندي, شوربة التمر الهندي والفلفل, Rasam]
about: حساء تاميلي رقيق حامض بالفلفل الأسود، يُرفع عن النار قبل أن يغلي.
course: soup
serves: 4
minutes: {prep: 15, cook: 18, wait: 15}
picture: soup red
steps:
- do: ننقع التمر الهندي في الماء الدافئ 15 دقيقة، ثم نصفيه ونمرس فيه الطماطم.
  add: [tamarind 25 g, water 2 cup, tomato 3 (مفرومة)]
  wait: 15
  skill: [soak]
- do: ندق الفلفل الأسود والكمون والثوم دقًا خشنًا.
  add: [black-peppercorn 1.5 tsp, cumin-seed 2 tsp, garlic 5]
  skill: [pound]
- do: نفرقع بذور الخردل في الزيت مع ورق الكاري والمدقوق، ثم نصب النقيع مع الكركم والملح ونطهو 12 دقيقة.
  add: [mustard-seed 1 tsp, vegetable-oil 1 tbsp, curry-leaf 12, turmeric 0.25 tsp, salt 1.25 tsp]
  timer: 12
  skill: [tasha, simmer]
  cue: تتهرأ الطماطم.
- do: نضيف الماء والكزبرة الخضراء ونسخّن 4 دقائق.
  add: [water 2 cup, cilantro 15 g]
  timer: 4
  cue: تعلوه رغوة قبل الغليان.
