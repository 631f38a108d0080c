title: بيض بالبسطرمة
aliases: [بسطرمة بالبيض, Eggs with Basterma]
about: فطور يوم الجمعة، تعطّر فيه حلبة البسطرمة وثومها السمن قبل أن ينزل البيض.
course: breakfast
serves: 2
minutes: {prep: 5, cook: 4}
picture: eggs yellow
steps:
- do: نخفق البيض خفقًا خفيفًا مع الفلفل الأسود.
  add: [egg 4, black-pepper 0.25 tsp]
  skill: [whisk]
- do: نقلّب البسطرمة في السمن على نار متوسطة دقيقة واحدة.
  add: [pastirma 60 g (مقطعة), ghee 1 tbsp or vegetable-oil]
  timer: 1
  cue: تتجعد أطرافها دون أن تجف.
- do: نصب البيض ونقلّبه بهدوء 3 دقائق.
  timer: 3
  skill: [scramble]
  cue: يتماسك ولا يبقى فيه سائل.
