title: سباغيتي أساسينا المحمّرة
aliases: [السباغيتي المحروقة, Spaghetti all'Assassina]
about: من مدينة باري، توضع فيها السباغيتي نيئة في المقلاة وتُترك حتى تتحمر.
course: main
serves: 3
minutes: {prep: 10, cook: 30}
equipment: [مقلاة حديد واسعة]
picture: long-pasta red
steps:
- do: نغلي الماء مع معجون الطماطم والملح 5 دقائق ونبقيه ساخنًا.
  add: [water 1 l, tomato-paste 100 g, salt 1 tsp]
  timer: 5
  skill: [boil]
  cue: يصير مرقًا أحمر متجانسًا.
- do: نقلّب الثوم والفلفل المجروش في زيت الزيتون، ونضيف الطماطم المصفاة ونمد فوقها السباغيتي النيئة، ونتركها على نار متوسطة 4 دقائق ثم نقلبها.
  add: [garlic 2 (مفروم), chili-flakes 1.5 tsp, olive-oil 80 ml, passata 150 g, spaghetti 320 g]
  timer: 4
  skill: [brown]
  cue: يتحمر أسفلها.
- do: نصب المرق مغرفة مغرفة من الأطراف 18 دقيقة، وننتظر كل مرة حتى يجف وتلتصق الخيوط قليلًا قبل قلبها.
  timer: 18
  skill: [risotto]
  cue: تنضج الخيوط وبعضها داكن مقرمش.
