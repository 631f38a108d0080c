title: قازان كباب
aliases: [كباب القدر الأوزبكي, Kazan Kabob]
about: كباب بلا أسياخ، يُحمّر لحمه وبطاطسه في القدر ثم ينضجان بالبخار.
course: main
serves: 4
minutes: {prep: 15, cook: 85}
equipment: [قدر ثقيل]
picture: roast brown
steps:
- do: نحمّر البطاطس كاملة في الزيت 10 دقائق ونرفعها.
  add: [potato 800 g (صغيرة مقشرة), vegetable-oil 6 tbsp]
  timer: 10
  skill: [brown]
  cue: تتكون قشرة ذهبية.
- do: نحمّر ضلوع الغنم 12 دقيقة ونتبلها بالكمون والكزبرة والملح.
  add: [lamb-ribs 900 g, cumin-seed 2 tsp, coriander 1 tsp, salt 2 tsp]
  timer: 12
  cue: تصير بنية.
- do: نضع البطاطس فوقها مع الماء، ونحكم الغطاء على أهدأ نار 60 دقيقة.
  add: [water 120 ml]
  timer: 60
  skill: [stew]
  cue: ينفصل اللحم عن العظم.
- do: نقدمه بالبصل المرشوش بالخل.
  add: [onion 1 (حلقات رفيعة), vinegar 1 tbsp]
