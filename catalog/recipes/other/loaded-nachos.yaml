title: ناتشوز بالجبن
aliases: [ناتشوز, ناشوز, ناتشوس, ناتشوز باللحم المفروم, صينية ناتشوز, Nachos]
about: رقائق تورتيلا تُخبز مع اللحم والجبن على طبقتين، فتنال كل رقاقة نصيبها. طبق مشاركة للسهرات.
course: side
serves: 6
minutes: {prep: 15, cook: 20}
equipment: [فرن, صينية واسعة]
picture: tray-bake yellow triangle
steps:
- do: نسخّن الفرن على 200 درجة. نفتت اللحم في الزيت على نار عالية 8 دقائق.
  add: [minced-beef 250 g, vegetable-oil 2 tsp]
  timer: 8
  skill: [brown]
  cue: يتحمر ولا أثر للون الوردي فيه.
- do: نضيف معجون الطماطم والكمون والبابريكا والملح والفاصوليا والماء، ونقلّب على نار متوسطة 4 دقائق.
  add: [tomato-paste 1 tbsp, cumin 1 tsp, smoked-paprika 1 tsp, salt 0.25 tsp, cooked-kidney-bean 200 g (مصفاة), water 60 ml]
  timer: 4
  cue: لا يبقى في المقلاة سائل يبلل الرقائق.
- do: نفرد نصف رقائق التورتيلا في الصينية ونوزع عليها نصف الحشوة ونصف جبن الشيدر، ثم نكرر الطبقة.
  add: [tortilla-chips 250 g, cheddar 200 g or vegan-cheese (مبشور)]
  skill: [layer]
- do: نخبزها في وسط الفرن على 200 درجة 7 دقائق.
  timer: 7
  skill: [bake]
  cue: يذوب الجبن قبل أن تسمرّ أطراف الرقائق.
- do: ننثر الطماطم والبصل الأخضر والفلفل المخلل والأفوكادو، ونقدمها حالًا مع الكريمة الحامضة.
  add: [tomato 1 (مكعبات), green-onion 2 (مفروم), pickled-pepper 40 g optional (حلقات), avocado 1 optional (مكعبات), sour-cream 80 g optional]
