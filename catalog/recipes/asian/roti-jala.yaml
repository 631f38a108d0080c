title: روتي جالا
aliases: [خبز الشبكة الماليزي, Roti Jala]
about: رقائق كشبكة الصياد تباع في أسواق رمضان الماليزية وتؤكل مع الكاري.
course: bread
serves: 5
minutes: {prep: 20, cook: 22}
equipment: [عبوة ضغط بثقوب رفيعة]
picture: rolls yellow threads
steps:
- do: نخفق الدقيق والبيض وحليب جوز الهند والماء والكركم والملح، ونصفي الخليط في العبوة.
  add: [flour 220 g, egg 2, coconut-milk 160 ml, water 270 ml, turmeric 0.5 tsp, salt 0.5 tsp]
  skill: [mix-batter]
- do: نمسح المقلاة بالزيت، ونرسم دوائر متشابكة سريعة ونطهوها على نار متوسطة دقيقة.
  add: [vegetable-oil 1 tbsp]
  timer: 1
  skill: [thin-batter]
  cue: تجف الخيوط دون تحمير.
- do: نرفعها دون قلب، ونثني جانبيها ونلفها، ونكرر.
