title: شوربة الطماطم الهندية
aliases: [تماتر شوربا, Tamatar Shorba]
about: مرق طماطم مصفّى بلا كريمة، نكهته من سيقان الكزبرة والكمون.
course: soup
serves: 4
minutes: {prep: 10, cook: 32}
picture: soup red
steps:
- do: نقلّب الكمون وورق الغار والفلفل الأسود والثوم والزنجبيل ودقيق الحمص في الزيت دقيقتين.
  add: [cumin-seed 1.5 tsp, bay-leaf 2, black-peppercorn 0.5 tsp, garlic 4, ginger 15 g, chickpea-flour 1 tbsp, vegetable-oil 1.5 tbsp]
  timer: 2
  skill: [saute]
  cue: تفوح رائحتها.
- do: نضيف الطماطم والكزبرة الخضراء والفلفل الكشميري والملح والماء، ونطهو مغطاة 25 دقيقة.
  add: [tomato 800 g (مقطعة), cilantro 30 g (بسيقانها), kashmiri-chili 0.5 tsp, salt 1.25 tsp, water 3 cup]
  timer: 25
  skill: [simmer]
  cue: تتهرأ الطماطم.
- do: نمررها من مصفاة مع الضغط، ونغليها مع السكر 3 دقائق.
  add: [sugar 1 tsp]
  timer: 3
  cue: تصير خفيفة متجانسة.
