title: شوربة الجريشة بالبندورة
aliases: [شوربة سميدة, شوربة جريشة فلسطينية, Jarisheh Soup]
about: شوربة فلاحية فلسطينية من القمح المجروش وزيت الزيتون.
course: soup
serves: 5
minutes: {prep: 10, cook: 58}
picture: soup red
steps:
- do: نذبّل البصل في زيت الزيتون 6 دقائق.
  add: [onion 1 (مفروم), olive-oil 4 tbsp]
  timer: 6
  skill: [saute]
  cue: يصفرّ.
- do: نضيف الجريش المغسول والطماطم ومعجونها ونقلّب 5 دقائق.
  add: [cracked-wheat 170 g, tomato 4 (مبشورة), tomato-paste 1 tbsp]
  timer: 5
  cue: تغمق الطماطم.
- do: نضيف المرق والكمون والملح، ونطهو والقدر نصف مغطاة على نار هادئة 45 دقيقة مع التحريك أحيانًا.
  add: [meat-stock 1.75 l or water, cumin 1 tsp, salt 1.5 tsp]
  timer: 45
  skill: [simmer]
  cue: يتفتح الجريش ويطرى.
