title: عصير برتقال
aliases: [عصير البرتقال الطازج, برتقال فريش, عصير برتقان, عصير تشينة, Fresh Orange Juice]
about: البرتقالة الثقيلة الرقيقة القشرة أكثر عصيرًا. يُشرب فور عصره لأنه يصير مرًّا إذا تُرك.
course: drink
labels: [classic, kids]
serves: 2
minutes: {prep: 10}
equipment: [عصّارة حمضيات]
picture: cold-drink orange
steps:
- do: نغسل البرتقال وندحرجه على الطاولة ضاغطين براحة اليد، ثم نقطعه نصفين بالعرض.
  add: [orange 6]
- do: نعصره ونتوقف عند القشرة البيضاء لأنها مرّة، ونصفّيه من البذور.
- do: نذوقه ونحلّيه بالسكر إن كان حامضًا، ونقدّمه بالثلج.
  add: [sugar 2 tsp optional, ice optional]
