title: شوربة الملفوف
aliases: [شوربة ملفوف, شوربة الكرنب, شوربة كرنب, حساء الملفوف, شوربة لهانة, شوربة الكرومب, Cabbage Soup]
about: شوربة خضار خفيفة بمرق الطماطم، يحلو ملفوفها إذا شُوّح قبل السلق.
course: soup
serves: 6
minutes: {prep: 15, cook: 40}
picture: soup red
steps:
- do: نشوّح البصل والجزر والكرفس في زيت الزيتون في قدر كبير على نار متوسطة 6 دقائق.
  add: [onion 1 (مفروم), carrot 2 (مكعبات), celery 2 optional (مفروم), olive-oil 2 tbsp]
  timer: 6
  skill: [saute]
  cue: تلمع الخضار ويلين البصل.
- do: نضيف الملفوف والفلفل الرومي والثوم، ونقلّب 7 دقائق.
  add: [cabbage 600 g (مربعات صغيرة), green-bell-pepper 1 (مكعبات), garlic 3 (مفروم)]
  timer: 7
  cue: يهبط الملفوف إلى نحو نصف حجمه.
- do: نضيف الطماطم ومعجون الطماطم والكمون والملح والفلفل الأسود والمرق، وحين تغلي نغطيها على نار هادئة 22 دقيقة.
  add: [tomato 3 (مبشورة), tomato-paste 1 tbsp, cumin 1 tsp, salt 1.75 tsp, black-pepper 0.5 tsp, vegetable-stock 1.4 l or chicken-stock or water]
  timer: 22
  skill: [simmer]
  cue: تطرى عروق الملفوف السميكة دون أن تتهرّأ.
- do: نطفئ النار ونضيف عصير الليمون والبقدونس. يبقى ما زاد منها في الثلاجة 3 أيام.
  add: [lemon-juice 2 tbsp, parsley 0.25 (مفروم)]
