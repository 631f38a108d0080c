title: بيض بالسجق
aliases: [سجق بالبيض, بيض بالنقانق, بيض بالسوسيس, Eggs with Sujuk]
about: شرائح سجق تتحمر في دهنها ثم يُكسر فوقها البيض، لفطور يوم العطلة.
course: breakfast
serves: 3
minutes: {prep: 5, cook: 12}
picture: eggs red
steps:
- do: نقطع السجق دوائر، ونحمّره في الزيت على نار متوسطة 7 دقائق.
  add: [sujuk 180 g or sausage, vegetable-oil 2 tsp]
  timer: 7
  skill: [pan-fry]
  cue: يخرج دهنه ويصير ناضجًا من الداخل، ولا أثر للون الوردي.
- do: نكسر البيض فوقه ونضيف الملح والفلفل الأسود، ونقلّب ببطء على نار هادئة 4 دقائق.
  add: [egg 5, salt pinch, black-pepper 0.25 tsp]
  timer: 4
  skill: [scramble]
  cue: يتماسك البيض ولا يبقى منه سائل.
- do: ننثر البقدونس ونقدمه مع الخبز.
  add: [parsley 1 tbsp (مفروم), pita 3 optional]
