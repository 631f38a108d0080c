title: بوبور لامبوك
aliases: [عصيدة رمضان الماليزية, Bubur Lambuk]
about: عصيدة تطبخها مساجد ماليزيا في قدور ضخمة وتوزعها قبل الإفطار.
course: soup
serves: 6
minutes: {prep: 15, cook: 58}
picture: porridge cream
steps:
- do: نشوّح الشالوت والثوم والزنجبيل والبهارات واللحم المفروم في الزيت 8 دقائق.
  add: [shallot 5, garlic 3, ginger 20 g, cinnamon-stick 1, star-anise 2, cardamom 3, cumin 1 tsp, minced-beef 250 g, vegetable-oil 2 tbsp]
  timer: 8
  skill: [saute]
  cue: لا أثر للون الوردي.
- do: نضيف الأرز المغسول والماء والملح، ونطهو بغطاء موارب على نار هادئة 45 دقيقة مع التحريك أحيانًا.
  add: [jasmine-rice 200 g, water 1.8 l, salt 2 tsp]
  timer: 45
  skill: [simmer]
  cue: يتفتح الحب.
- do: نضيف حليب جوز الهند ونحرّك 5 دقائق، وننثر البصل الأخضر والكرفس.
  add: [coconut-milk 200 ml, green-onion 2, celery 1 (ورقه)]
  timer: 5
  cue: تصير كثيفة ناعمة.
