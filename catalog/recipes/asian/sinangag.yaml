title: أرز فلبيني بالثوم
aliases: [سينانغاغ, رز بالثوم, Sinangag]
about: فطور الفلبين من أرز العشاء، ليس فيه غير الثوم والملح.
course: breakfast
serves: 4
minutes: {prep: 8, cook: 10}
picture: rice-bowl white
steps:
- do: نحمّر الثوم في الزيت على نار هادئة 4 دقائق ونرفع نصفه.
  add: [garlic 10 (مفروم), vegetable-oil 3 tbsp]
  timer: 4
  skill: [saute]
  cue: يصير ذهبيًا فاتحًا.
- do: نفكك الأرز المطبوخ ونضيفه مع الملح، ونقلّبه على نار متوسطة 6 دقائق.
  add: [cooked-rice 700 g (من الثلاجة), salt 0.75 tsp]
  timer: 6
  cue: يتصاعد منه البخار كله.
- do: ننثر عليه الثوم المحفوظ.
