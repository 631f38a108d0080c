title: شوربة دجاج
aliases: [شوربة فراخ, شوربة الدجاج بالخضار, حساء الدجاج, Chicken Soup]
about: شوربة صافية بقطع الدجاج والبطاطس والجزر، بلا دقيق ولا كريمة.
course: soup
labels: [classic, kids]
serves: 4
minutes: {prep: 15, cook: 45}
picture: soup yellow
steps:
- do: نشوّح البصل والكرفس في الزيت على نار متوسطة 5 دقائق.
  add: [onion 1 (مفروم ناعمًا), celery 1 optional (مفروم), olive-oil 1.5 tbsp]
  timer: 5
  skill: [saute]
  cue: يلين البصل دون أن يتحمر.
- do: نضيف الدجاج والماء وورق الغار والملح ونرفع النار. حين يغلي نزيل رغوته، ونغطيه على نار هادئة 15 دقيقة.
  add: [chicken-thigh 500 g (بلا جلد), water 1.5 l, bay-leaf 1, salt 1.5 tsp]
  timer: 15
  skill: [skim, simmer]
  cue: يبيضّ الدجاج ويصفرّ المرق.
- do: نلحق به الجزر والبطاطس، ونكمل الطبخ 20 دقيقة.
  add: [carrot 2 (مكعبات), potato 2 (مكعبات)]
  timer: 20
  cue: تلين الخضار، ويبلغ الدجاج 74 درجة ولا أثر للون الوردي فيه.
- do: نخرج الدجاج ونفتته بشوكتين ونعيده بلا عظم، ونرمي ورق الغار، ثم نضيف الفلفل الأسود والبقدونس وعصير الليمون.
  add: [black-pepper 0.25 tsp, parsley 0.25 (مفروم), lemon-juice 1 tbsp]
