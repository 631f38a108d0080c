title: ميسال باف
aliases: [ميسال باو, Misal Pav]
about: بقول في مرق أحمر حار تعلوها المقرمشات، فطور ولاية ماهاراشترا.
course: breakfast
serves: 4
minutes: {prep: 20, cook: 55, wait: 480}
equipment: [خلاط]
picture: beans red
steps:
- do: ننقع الماش 8 ساعات ونصفيه.
  add: [mung-bean 200 g]
  wait: 480
  skill: [soak]
- do: نحمّر ثلثي البصل مع الثوم والزنجبيل وجوز الهند في نصف الزيت 10 دقائق، ثم نطحنها مع الطماطم.
  add: [onion 3 (مفروم), garlic 6, ginger 15 g, desiccated-coconut 4 tbsp, vegetable-oil 6 tbsp, tomato 2]
  timer: 10
  skill: [saute, blend]
  cue: يصير البصل وجوز الهند بنيين.
- do: نفرقع بذور الخردل في باقي الزيت، ونطبخ المعجون مع البهارات 7 دقائق.
  add: [mustard-seed 1 tsp, kashmiri-chili 1 tbsp, garam-masala 2 tsp, turmeric 0.5 tsp]
  timer: 7
  cue: يغمق لونه.
- do: نضيف الماش والماء والملح، ونغليه ثم نغطيه على نار هادئة 35 دقيقة.
  add: [water 1.1 l, salt 1.5 tsp]
  timer: 35
  skill: [simmer]
  cue: تُهرس الحبة بسهولة ويطفو زيت أحمر.
- do: نغرفه وعليه المقرمشات الهندية وباقي البصل، ونقدمه مع الليمون والخبز.
  add: [bombay-mix 100 g optional, lemon 1, bread-roll 4 optional]
