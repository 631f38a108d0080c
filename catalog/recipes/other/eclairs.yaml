title: إكلير بالشوكولاتة
aliases: [اكلير, أصابع الشو, Chocolate Eclairs]
about: أصابع من عجينة تُطبخ قبل خبزها، ينفخها البخار فتبقى جوفاء للحشو.
course: sweet
serves: 8
minutes: {prep: 50, cook: 50, wait: 60}
equipment: [فرن]
picture: sweet-bites dark finger
steps:
- do: نخفق الحليب والصفار والسكر والنشا والفانيليا، ونحرّكها على نار متوسطة 8 دقائق.
  add: [milk 500 ml, egg-yolk 4, sugar 100 g, cornstarch 40 g, vanilla 1 tsp]
  timer: 8
  skill: [custard]
  cue: تثخن وتغلي.
- do: نغطي الكريمة ونبرّدها ساعة.
  wait: 60
- do: نغلي الماء والزبدة والملح، ونضيف الدقيق دفعة واحدة ونقلّب 3 دقائق.
  add: [water 200 ml, butter 85 g, salt 0.25 tsp, flour 120 g]
  timer: 3
  skill: [choux]
  cue: تتجمع كرة تترك القدر.
- do: حين تفتر نخفق فيها البيض تدريجيًا حتى تلمع، ونشكّلها بالكيس أصابع في صينية.
  add: [egg 3 (كبير), piping-bag]
- do: نخبزها في فرن مسخّن على 190 درجة 35 دقيقة دون فتح الفرن، ثم نثقبها ونتركها تبرد.
  timer: 35
  cue: تصير ذهبية جافة خفيفة.
- do: نحشوها بالكريمة، ونغمس وجهها في الشوكولاتة المذابة بكريمة الخفق الساخنة.
  add: [dark-chocolate 120 g, whipping-cream 100 ml]
