title: كباب خشخاش
aliases: [خشخاش حلبي, Kabab Khashkhash]
about: كباب حلبي حار يُمدَّد على صلصة من الطماطم المشوية والثوم.
course: main
serves: 4
minutes: {prep: 30, cook: 30}
equipment: [شواية, أسياخ عريضة]
picture: skewers red finger
steps:
- do: نشوي الطماطم والفلفل الحار على الجمر 10 دقائق، ثم نقشّرهما ونفرمهما.
  add: [tomato 6, green-chili 2]
  timer: 10
  skill: [char]
  cue: يتفحم القشر.
- do: نطهوهما مع الثوم وزيت الزيتون والملح 10 دقائق.
  add: [garlic 4 (مهروس), olive-oil 2 tbsp, salt 0.5 tsp]
  timer: 10
  skill: [reduce]
  cue: تثخن الصلصة.
- do: ندعك اللحم بالبقدونس والفلفل الرومي والفلفل الحلبي والملح، ونلفّه على الأسياخ.
  add: [minced-lamb 700 g (بدهنه), parsley 0.5 (مفروم), red-bell-pepper 0.5 (مفروم ومعصور), aleppo-pepper 2 tsp, salt 1.25 tsp]
  skill: [skewer]
- do: نشويه 10 دقائق مع التقليب، ثم نسحبه فوق الصلصة الساخنة.
  timer: 10
  skill: [grill]
  cue: لا أثر للون الوردي.
