title: سمك أسام بيداس
aliases: [يخنة السمك الماليزية الحامضة, Asam Pedas]
about: طبق ملقا، ومعنى اسمه الحامض الحار.
course: main
serves: 4
minutes: {prep: 20, cook: 25}
equipment: [خلاط]
picture: curry red
steps:
- do: نطحن الشالوت والثوم والفلفل الأحمر والزنجبيل والكركم ومعجون الروبيان.
  add: [shallot 7, garlic 3, red-chili 7, ginger 15 g, turmeric 1 tsp, shrimp-paste 1 tsp optional]
  skill: [blend]
- do: نشوّحه في الزيت مع عشبة الليمون على نار متوسطة 9 دقائق.
  add: [vegetable-oil 4 tbsp, lemongrass 2]
  timer: 9
  skill: [saute]
  cue: يغمق لونه.
- do: نمرس التمر الهندي في الماء ونصفيه فوقه، ونضيف البامية والطماطم والملح والسكر ونغلي 6 دقائق.
  add: [tamarind 40 g, water 550 ml, okra 150 g, tomato 2 (أرباع), salt 1.5 tsp, sugar 2 tsp]
  timer: 6
  cue: تبدأ البامية تلين.
- do: نضع الكنعد ونطهوه برفق 9 دقائق.
  add: [kingfish 600 g]
  timer: 9
  skill: [simmer]
  cue: يتفتت بالشوكة.
